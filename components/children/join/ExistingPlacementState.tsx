import { StackActions, useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/EmptyState"
import type { ChildWithPlacement } from "@/types/api"
import { PendingPlacementState } from "../placements/PendingPlacementState"

export function ExistingPlacementState({ child, placement }: ChildWithPlacement) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { classId, schoolClass, status } = placement
	const names = { childName: child.firstName, className: schoolClass.label }

	if (status === "pending") {
		return <PendingPlacementState childName={child.firstName} classLabel={schoolClass.label} />
	}
	return (
		<EmptyState
			illustration="satchel"
			title={t("classInvite.join.alreadyMember", names)}
			message={schoolClass.schoolName}
			action={{
				label: t("children.result.openClass"),
				onPress: () => navigation.dispatch(StackActions.replace("ClassList", { classId })),
			}}
		/>
	)
}
