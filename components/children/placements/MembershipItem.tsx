import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { Avatar } from "@/components/ui/Avatar"
import { ListItem } from "@/components/ui/ListItem"
import { getFullName } from "@/helpers/names"
import { formatClassAndSchool, formatSchoolYear } from "@/helpers/placements"
import type { PlacementItemProps } from "./types"

export function MembershipItem({ placement, child }: PlacementItemProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { schoolClass, approver } = placement
	const approval = approver && t("children.placement.approvedBy", { name: getFullName(approver) })

	return (
		<ListItem
			title={formatClassAndSchool(schoolClass)}
			subtitle={compact([formatSchoolYear(schoolClass.schoolYear), approval]).join(" · ")}
			leading={<Avatar square name={schoolClass.label} tone={child.tone} />}
			onPress={() => navigation.navigate("ClassList", { classId: schoolClass.id })}
		/>
	)
}
