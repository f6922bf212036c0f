import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"

interface RevokeClassInviteButtonProps {
	classId: string
}

export function RevokeClassInviteButton({ classId }: RevokeClassInviteButtonProps) {
	const { t } = useTranslation()
	const revocation = useConfirmedMutation(
		{
			title: t("children.invite.revokeTitle"),
			message: t("classInvite.revokeMessage"),
			confirmLabel: t("children.invite.revokeConfirm"),
		},
		(api) => api.DELETE("/classes/{class_id}/invite", { params: { path: { class_id: classId } } }),
	)

	return (
		<Button
			variant="dangerText"
			label={t("children.invite.revoke")}
			loading={revocation.isMutating}
			onPress={revocation.mutate}
		/>
	)
}
