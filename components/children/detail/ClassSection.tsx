import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { getRolloverYear } from "@/helpers/placements"
import type { OwnChild } from "@/hooks/useOwnChildren"
import type { PlacementEntity } from "@/types/api"
import { PlacementItem } from "../placements/PlacementItem"
import { ActionRow } from "./ActionRow"
import { LeaveClassRow } from "./LeaveClassRow"

interface ClassSectionProps {
	child: OwnChild
	/** The child's placements that are not past. */
	placements: PlacementEntity[]
}

export function ClassSection({ child, placements }: ClassSectionProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const activePlacements = placements.filter(({ status }) => status === "active")
	const activeClass = activePlacements[0]?.schoolClass
	const isKindergarten = placements[0]?.schoolClass.schoolKind === "kindergarten"
	// A rollover's own row has the buttons for changing class and school.
	const hasChangeRows = activeClass && getRolloverYear(placements) === null

	function openClassSteps(schoolId?: string) {
		navigation.navigate("ChangeClass", { childId: child.id, schoolId })
	}

	return (
		<>
			<SectionTitle
				title={t(isKindergarten ? "children.detail.department" : "children.detail.class")}
			/>
			<ListCard>
				{placements.map((placement) => (
					<PlacementItem key={placement.id} placement={placement} child={child} />
				))}
				{!activeClass && (
					<ActionRow
						icon="search"
						label={t("children.change.find")}
						onPress={() => openClassSteps()}
					/>
				)}
				{hasChangeRows && (
					<ActionRow
						icon="swap-horizontal"
						label={t(`children.change.class.${activeClass.schoolKind}`)}
						onPress={() => openClassSteps(activeClass.schoolId)}
					/>
				)}
				{hasChangeRows && (
					<ActionRow
						icon="school-outline"
						label={t(`children.change.school.${activeClass.schoolKind}`)}
						onPress={() => openClassSteps()}
					/>
				)}
				{activePlacements.map((placement) => (
					<LeaveClassRow key={placement.id} placement={placement} child={child} />
				))}
			</ListCard>
		</>
	)
}
