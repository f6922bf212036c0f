import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import { useNameDisclosure } from "@/hooks/useNameDisclosure"
import { showToast } from "@/lib/toast"
import type { ClassEntity, PlacementRequestEntity } from "@/types/api"
import { VerifiedPerson } from "../VerifiedPerson"

export interface PlacementRequestProps {
	request: PlacementRequestEntity
	schoolClass: ClassEntity
}

export function PlacementDecisionForm({ request, schoolClass }: PlacementRequestProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const confirmDisclosure = useNameDisclosure()
	const { childName, requesterVerifiedName: name } = request
	const className = schoolClass.label
	const params = { path: { placement_id: request.id } }

	const approval = useMutation(
		(api) => api.POST("/placements/{placement_id}/approve", { params }),
		{
			onSuccess: () => showToast(t("children.request.approved", { name }), "success"),
		},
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

	return (
		<View className="gap-3">
			<VerifiedPerson
				verifiedName={name}
				description={
					childName
						? t("children.request.description", { childName, className })
						: t("children.request.descriptionHidden", { className })
				}
			/>
			<Notice message={t("children.request.advice")} />
			<OfflineNotice />
			<Button
				icon="checkmark"
				label={t("children.request.approve")}
				loading={approval.isMutating}
				disabled={!isOnline || rejection.isMutating}
				onPress={handleApprove}
			/>
			<Button
				variant="secondary"
				label={t("children.request.reject")}
				loading={rejection.isMutating}
				disabled={!isOnline || approval.isMutating}
				onPress={rejection.mutate}
			/>
		</View>
	)
}
