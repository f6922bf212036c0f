import { compact } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { Avatar } from "@/components/ui/Avatar"
import { Button } from "@/components/ui/Button"
import { ListItem } from "@/components/ui/ListItem"
import { formatDayMonth } from "@/helpers/dates"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useEntity } from "@/hooks/useEntities"
import type { PlacementRequestEntity } from "@/types/api"

interface ApprovalRowProps {
	request: PlacementRequestEntity
	undoDeadline: string
}

export function ApprovalRow({ request, undoDeadline }: ApprovalRowProps) {
	const { t } = useTranslation()
	const schoolClass = useEntity("class", request.classId)
	const name = request.requesterVerifiedName
	const childAndClass = compact([request.childName, schoolClass?.label]).join(" · ")
	const deadline = t("children.approvals.deadline", { date: formatDayMonth(undoDeadline) })

	const undo = useConfirmedMutation(
		{
			title: t("children.approvals.undoTitle"),
			message: t("children.approvals.undoMessage", { name }),
			confirmLabel: t("children.approvals.undoConfirm"),
		},
		(api) =>
			api.POST("/placements/{placement_id}/undo-approval", {
				params: { path: { placement_id: request.id } },
			}),
		{ removedEntity: { type: "placementRequest", id: request.id } },
	)

	return (
		<ListItem
			title={name}
			subtitle={`${childAndClass}\n${deadline}`}
			leading={<Avatar name={name} id={request.requester.id} />}
		>
			<Button
				variant="secondary"
				small
				label={t("children.approvals.undo")}
				aria-label={t("children.approvals.undoLabel", { name })}
				loading={undo.isMutating}
				onPress={undo.mutate}
			/>
		</ListItem>
	)
}
