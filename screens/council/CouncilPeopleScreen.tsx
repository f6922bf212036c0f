import { useTranslation } from "react-i18next"
import { ClassContactSection } from "@/components/council/ClassContactSection"
import { CouncilFallback } from "@/components/council/CouncilFallback"
import { NoBoardCard } from "@/components/council/NoBoardCard"
import { SeatSection } from "@/components/council/SeatSection"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { IconTile } from "@/components/ui/IconTile"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSession } from "@/contexts/SessionContext"
import { useActiveClasses } from "@/hooks/useActiveClasses"
import { useCouncil, useCouncilRoles } from "@/hooks/useCouncils"
import type { RootScreenProps } from "@/types/navigation"

export function CouncilPeopleScreen({ navigation, route }: RootScreenProps<"CouncilPeople">) {
	const { t } = useTranslation()
	const { schoolId } = route.params
	const council = useCouncil(schoolId)
	const roles = useCouncilRoles(schoolId)
	const classes = useActiveClasses()?.filter((schoolClass) => schoolClass.schoolId === schoolId)
	const { refresh } = useSession()

	const isReading = council === undefined || !roles || !classes
	if (isReading || !council) return <CouncilFallback isReading={isReading} />

	return (
		<Screen
			header={
				<ScreenHeader
					title={t(`council.people.title.${council.schoolKind}`)}
					subtitle={council.schoolName}
				/>
			}
			banner={<SyncBanner offlineMessage={t("council.people.offline")} />}
		>
			<ScrollContent onRefresh={refresh}>
				{council.hasBoard ? (
					<SeatSection council={council} kind="board" roles={roles} />
				) : (
					<NoBoardCard council={council} />
				)}
				{(council.hasBoard || roles.some(({ role }) => role === "member")) && (
					<SeatSection
						council={council}
						kind="member"
						roles={roles}
						emptyMessage={t("council.people.noMembers")}
					/>
				)}
				{classes.map((schoolClass) => (
					<ClassContactSection
						key={schoolClass.id}
						council={council}
						schoolClass={schoolClass}
						roles={roles}
					/>
				))}
				{council.canManageRoles && (
					<ListCard className="mt-2">
						<ListItem
							title={t(`council.verification.title.${council.schoolKind}`)}
							subtitle={t("council.verification.subtitle")}
							leading={<IconTile icon="shield-checkmark" tone="success" />}
							onPress={() => navigation.navigate("CouncilClasses", { schoolId })}
						/>
					</ListCard>
				)}
			</ScrollContent>
		</Screen>
	)
}
