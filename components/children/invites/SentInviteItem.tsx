import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { formatDayMonth } from "@/helpers/dates"
import { formatPhoneInvite } from "@/helpers/invites"
import { getFullName } from "@/helpers/names"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import type { InviteEntity } from "@/types/api"
import { ActionItem } from "../ActionItem"
import { InviteCode } from "./InviteCode"
import { ShareCodeButton } from "./ShareCodeButton"

interface SentInviteItemProps {
	invite: InviteEntity
}

export function SentInviteItem({ invite }: SentInviteItemProps) {
	const { t } = useTranslation()
	const inviteText = formatPhoneInvite(invite)
	const invitee = invite.sent?.invitee
	const recipient = invitee ? getFullName(invitee) : (inviteText?.phone ?? "")

	const revocation = useConfirmedMutation(
		{
			title: t("children.invite.revokeTitle"),
			message: t("children.invite.revokeMessage", { recipient }),
			confirmLabel: t("children.invite.revokeConfirm"),
		},
		(api) => api.DELETE("/invites/{invite_id}", { params: { path: { invite_id: invite.id } } }),
		{ removedEntity: { type: "invite", id: invite.id } },
	)

	return (
		<ActionItem
			icon="hourglass"
			tone="warning"
			title={recipient}
			subtitle={t("children.invite.expires", { date: formatDayMonth(invite.expiresAt) })}
			content={
				inviteText && <InviteCode label={t("children.invite.code")} code={inviteText.code} />
			}
		>
			{inviteText && <ShareCodeButton small inviteText={inviteText} />}
			<Button
				variant="secondary"
				small
				label={t("children.invite.revoke")}
				loading={revocation.isMutating}
				onPress={revocation.mutate}
			/>
		</ActionItem>
	)
}
