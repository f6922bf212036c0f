import { useTranslation } from "react-i18next"
import { showToast } from "@/lib/toast"
import { useConfirmedMutation } from "./useConfirmedMutation"
import { useIsOnline } from "./useIsOnline"
import { useMutation } from "./useMutation"
import { useNameDisclosure } from "./useNameDisclosure"
import type { PendingRequest } from "./usePendingRequests"

interface DecisionButtonProps {
	label: string
	loading: boolean
	disabled: boolean
	onPress: () => void
}

interface PlacementDecision {
	description: string
	approveButton: DecisionButtonProps
	rejectButton: DecisionButtonProps
}

export function usePlacementDecision({ request, schoolClass }: PendingRequest): PlacementDecision {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const confirmDisclosure = useNameDisclosure()
	const { childName, requesterVerifiedName: name } = request
	const className = schoolClass.label
	const params = { path: { placement_id: request.id } }

	const approval = useMutation(
		(api) => api.POST("/placements/{placement_id}/approve", { params }),
		{ onSuccess: () => showToast(t("children.request.approved", { name }), "success") },
	)
	const rejection = useConfirmedMutation(
		{
			title: t("children.request.rejectTitle"),
			message: t("children.request.rejectMessage", { name, className }),
			confirmLabel: t("children.request.rejectConfirm"),
		},
		(api) => api.POST("/placements/{placement_id}/reject", { params }),
		{ removedEntity: { type: "placementRequest", id: request.id } },
	)

	async function handleApprove() {
		if (await confirmDisclosure({ classIds: [schoolClass.id] })) await approval.mutate()
	}

	return {
		description: childName
			? t("children.request.description", { childName, className })
			: t("children.request.descriptionHidden", { className }),
		approveButton: {
			label: t("children.request.approve"),
			loading: approval.isMutating,
			disabled: !isOnline || rejection.isMutating,
			onPress: handleApprove,
		},
		rejectButton: {
			label: t("children.request.reject"),
			loading: rejection.isMutating,
			disabled: !isOnline || approval.isMutating,
			onPress: rejection.mutate,
		},
	}
}
