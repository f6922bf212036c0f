import { useTranslation } from "react-i18next"
import { ChoiceSheet } from "@/components/ui/ChoiceSheet"
import { formatClassAndSchool, formatSchoolYear } from "@/helpers/placements"
import type { ClassMembership } from "@/hooks/useClassMemberships"
import { ClassMembershipTile } from "./ClassMembershipTile"

interface ClassSwitcherSheetProps {
	visible: boolean
	memberships: ClassMembership[]
	selectedClassId: string | null
	onSelect: (classId: string) => void
	onClose: () => void
}

export function ClassSwitcherSheet({
	memberships,
	selectedClassId,
	...sheetProps
}: ClassSwitcherSheetProps) {
	const { t } = useTranslation()
	const options = memberships.map((membership) => ({
		value: membership.schoolClass.id,
		title: formatClassAndSchool(membership.schoolClass),
		subtitle: t(`classList.switcher.${membership.status}`, {
			schoolYear: formatSchoolYear(membership.schoolClass.schoolYear),
		}),
		leading: <ClassMembershipTile membership={membership} />,
	}))

	return (
		<ChoiceSheet
			title={t("classList.switcher.title")}
			options={options}
			selectedValue={selectedClassId}
			{...sheetProps}
		/>
	)
}
