import { useTranslation } from "react-i18next"
import { MissingRoundState } from "@/components/friendGroups/MissingRoundState"
import { OtherRoundSection } from "@/components/friendGroups/OtherRoundSection"
import { RoundContent } from "@/components/friendGroups/RoundContent"
import { RoundMenuButton } from "@/components/friendGroups/RoundMenuButton"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSession } from "@/contexts/SessionContext"
import { formatClassAndSchool } from "@/helpers/placements"
import { useEntities, useEntity } from "@/hooks/useEntities"
import type { RootScreenProps } from "@/types/navigation"

export function FriendGroupsScreen({ navigation, route }: RootScreenProps<"FriendGroups">) {
	const { t } = useTranslation()
	const { refresh } = useSession()
	const children = useEntities("child")
	const allRounds = useEntities("friendGroupRound")
	const requestedRound = allRounds?.find(({ id }) => id === route.params.roundId)
	const classId = requestedRound?.classId ?? route.params.classId
	const schoolClass = useEntity("class", classId)
	const rounds = allRounds?.filter((round) => round.classId === classId) ?? []
	const round = requestedRound ?? rounds.at(-1)

	const header = (
		<ScreenHeader
			title={t("friendGroups.title")}
			subtitle={schoolClass ? formatClassAndSchool(schoolClass) : undefined}
			actions={round && <RoundMenuButton round={round} />}
		/>
	)

	return (
		<Screen header={header} banner={<SyncBanner />}>
			{round && children ? (
				<ScrollContent key={round.id} onRefresh={refresh}>
					<RoundContent
						round={round}
						classChildren={children.filter(({ classIds }) => classIds.includes(round.classId))}
						isLatest={round === rounds.at(-1)}
					/>
					<OtherRoundSection
						rounds={rounds.filter(({ id }) => id !== round.id).reverse()}
						onSelect={(roundId) => navigation.setParams({ classId, roundId })}
					/>
				</ScrollContent>
			) : (
				<ScrollContent onRefresh={refresh}>
					<FirstLoadFallback
						isReading={!allRounds || !children || schoolClass === undefined}
						skeleton="cards"
					>
						{schoolClass && !schoolClass.isReadOnly ? (
							<EmptyState
								illustration="friends"
								title={t("friendGroups.emptyTitle")}
								message={t("friendGroups.emptyMessage")}
								action={{
									label: t("friendGroups.create"),
									onPress: () =>
										navigation.navigate("FriendGroupEditor", { classId: schoolClass.id }),
								}}
							/>
						) : (
							<MissingRoundState />
						)}
					</FirstLoadFallback>
				</ScrollContent>
			)}
		</Screen>
	)
}
