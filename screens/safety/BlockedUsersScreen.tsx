import { useTranslation } from "react-i18next"
import { BlockedUserRow } from "@/components/safety/BlockedUserRow"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { AppText } from "@/components/ui/AppText"
import { EmptyState } from "@/components/ui/EmptyState"
import { ListCard } from "@/components/ui/ListCard"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { getFullName, sortByName } from "@/helpers/names"
import { useEntities } from "@/hooks/useEntities"

export function BlockedUsersScreen() {
	const { t } = useTranslation()
	const blocks = useEntities("block")
	const people = sortByName(blocks?.map((block) => block.person) ?? [], getFullName)

	return (
		<Screen
			header={<ScreenHeader title={t("safety.blockedUsers.title")} />}
			banner={<SyncBanner />}
		>
			<ScrollContent>
				{people.length > 0 ? (
					<>
						<ListCard>
							{people.map((person) => (
								<BlockedUserRow key={person.id} person={person} />
							))}
						</ListCard>
						<AppText variant="caption" color="muted" className="px-1">
							{t("safety.blockedUsers.explanation")}
						</AppText>
					</>
				) : (
					<FirstLoadFallback isReading={!blocks}>
						<EmptyState
							illustration="people"
							title={t("safety.blockedUsers.emptyTitle")}
							message={t("safety.blockedUsers.emptyMessage")}
						/>
					</FirstLoadFallback>
				)}
			</ScrollContent>
		</Screen>
	)
}
