import { useTranslation } from "react-i18next"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import type { PlacementItemProps } from "../placements/types"
import { ActionRow } from "./ActionRow"

export function LeaveClassRow({ placement, child }: PlacementItemProps) {
	const { t } = useTranslation()
	const names = { childName: child.firstName, className: placement.schoolClass.label }

	const { mutate, isMutating } = useConfirmedMutation(
		{
			title: t("children.detail.leaveTitle", names),
			message: t("children.detail.leaveMessage", names),
			confirmLabel: t("children.detail.leaveConfirm"),
		},
		(api) =>
			api.POST("/placements/{placement_id}/leave", {
				params: { path: { placement_id: placement.id } },
			}),
	)

	return (
		<ActionRow
			destructive
			icon="exit-outline"
			label={t("children.detail.leave", names)}
			loading={isMutating}
			onPress={mutate}
		/>
	)
}
