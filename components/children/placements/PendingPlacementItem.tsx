import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { ActionItem } from "../ActionItem"
import type { PlacementItemProps } from "./types"

export function PendingPlacementItem({ placement, child }: PlacementItemProps) {
	const { t } = useTranslation()
	const { label: className, schoolName } = placement.schoolClass
	const childName = child.firstName

	const withdrawal = useConfirmedMutation(
		{
			title: t("children.placement.withdrawTitle"),
			message: t("children.placement.withdrawMessage", { childName, className }),
			confirmLabel: t("children.placement.withdrawConfirm"),
		},
		(api) =>
			api.DELETE("/placements/{placement_id}", {
				params: { path: { placement_id: placement.id } },
			}),
		{ removedEntity: { type: "placement", id: placement.id } },
	)

	return (
		<ActionItem
			icon="lock-closed"
			tone="warning"
			title={t("children.placement.pendingTitle", { childName })}
			subtitle={t("children.placement.pendingSubtitle", { className, schoolName })}
		>
			<Button
				variant="secondary"
				small
				label={t("children.placement.withdraw")}
				loading={withdrawal.isMutating}
				onPress={withdrawal.mutate}
			/>
		</ActionItem>
	)
}
