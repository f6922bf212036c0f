import { useNavigation } from "@react-navigation/native"
import { partition } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { Avatar } from "@/components/ui/Avatar"
import { IconButton } from "@/components/ui/IconButton"
import { ListCard } from "@/components/ui/ListCard"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useSession } from "@/contexts/SessionContext"
import { formatDayMonth } from "@/helpers/dates"
import { getFullName } from "@/helpers/names"
import type { OwnChild } from "@/hooks/useOwnChildren"
import type { PlacementEntity } from "@/types/api"
import { MembershipItem } from "../placements/MembershipItem"
import { ClassSection } from "./ClassSection"
import { GuardianSection } from "./GuardianSection"
import { PrivacySection } from "./PrivacySection"
import { RemoveChildRow } from "./RemoveChildRow"

interface ChildOverviewProps {
	child: OwnChild
	placements: PlacementEntity[]
}

export function ChildOverview({ child, placements }: ChildOverviewProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { refresh } = useSession()
	const [pastPlacements, currentPlacements] = partition(
		placements,
		({ status }) => status === "past",
	)
	const birthDate = child.birthDate && formatDayMonth(child.birthDate)

	return (
		<Screen
			header={
				<ScreenHeader
					title={getFullName(child)}
					subtitle={t("children.detail.born", { date: birthDate })}
					leading={<Avatar name={child.firstName} tone={child.tone} />}
					actions={
						<IconButton
							icon="pencil"
							label={t("children.form.editTitle")}
							onPress={() => navigation.navigate("ChildEditor", { childId: child.id })}
						/>
					}
				/>
			}
			banner={<SyncBanner offlineMessage={t("children.offline")} />}
		>
			<ScrollContent onRefresh={refresh}>
				<ClassSection child={child} placements={currentPlacements} />
				<GuardianSection child={child} />
				<PrivacySection child={child} />
				{pastPlacements.length > 0 && (
					<>
						<SectionTitle title={t("children.detail.pastClasses")} />
						<ListCard>
							{pastPlacements.reverse().map((placement) => (
								<MembershipItem key={placement.id} placement={placement} child={child} />
							))}
						</ListCard>
					</>
				)}
				<ListCard>
					<RemoveChildRow child={child} />
				</ListCard>
			</ScrollContent>
		</Screen>
	)
}
