import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { useMutation } from "@/hooks/useMutation"
import { ActionItem } from "../ActionItem"
import type { PlacementItemProps } from "./types"

export function RejectedPlacementItem({ placement, child }: PlacementItemProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { id, isRemoved, schoolClass } = placement

	const dismissal = useMutation(
		(api) => api.DELETE("/placements/{placement_id}", { params: { path: { placement_id: id } } }),
		{ removedEntity: { type: "placement", id } },
	)

	return (
		<ActionItem
			icon="close-circle"
			tone="danger"
			title={t(isRemoved ? "children.placement.removedTitle" : "children.placement.rejectedTitle", {
				childName: child.firstName,
				className: schoolClass.label,
			})}
			subtitle={schoolClass.schoolName}
		>
			<Button
				variant="tonal"
				small
				label={t("children.placement.applyAgain")}
				onPress={() =>
					navigation.navigate("ChangeClass", { childId: child.id, schoolId: schoolClass.schoolId })
				}
			/>
			<Button
				variant="secondary"
				small
				label={t("children.placement.dismiss")}
				loading={dismissal.isMutating}
				onPress={dismissal.mutate}
			/>
		</ActionItem>
	)
}
