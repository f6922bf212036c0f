import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { FormTextField } from "@/components/ui/FormTextField"
import { Notice } from "@/components/ui/Notice"
import { buildInviteCodeSchema } from "@/helpers/childForms"
import { formatDayMonth } from "@/helpers/dates"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import { showToast } from "@/lib/toast"
import { ApiError, getErrorMessage, showErrorToast } from "@/services/api/errors"
import type { InviteAcceptance, InviteEntity } from "@/types/api"
import { VerifiedPerson } from "../VerifiedPerson"

interface InviteAnswerFormProps {
	invite: InviteEntity
	initialCode?: string
	onAccepted?: () => void
}

export function InviteAnswerForm({ invite, initialCode = "", onAccepted }: InviteAnswerFormProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const { control, handleSubmit, setError } = useForm({
		resolver: zodResolver(buildInviteCodeSchema(t, invite.requiresCode)),
		defaultValues: { code: initialCode },
	})
	const name = invite.inviterVerifiedName
	const params = { path: { invite_id: invite.id } }
	const removedEntity = { type: invite.type, id: invite.id }

	const acceptance = useMutation(
		(api, body: InviteAcceptance) => api.POST("/invites/{invite_id}/accept", { params, body }),
		{
			removedEntity,
			onSuccess: (child) => {
				showToast(t("children.received.accepted", { childName: child.firstName }), "success")
				onAccepted?.()
			},
			onError: (error) => {
				const isCodeError = error instanceof ApiError && "code" in error.fields
				if (isCodeError) setError("code", { message: getErrorMessage(error) })
				else showErrorToast(error)
			},
		},
	)
	const decline = useConfirmedMutation(
		{
			title: t("children.received.declineTitle"),
			message: t("children.received.declineMessage", { name }),
			confirmLabel: t("children.received.declineConfirm"),
		},
		(api) => api.POST("/invites/{invite_id}/decline", { params }),
		{ removedEntity },
	)

	return (
		<View className="gap-3">
			<VerifiedPerson verifiedName={name} description={t("children.received.description")} />
			<Notice message={t("children.received.advice", { date: formatDayMonth(invite.expiresAt) })} />
			{invite.requiresCode && (
				<FormTextField
					control={control}
					name="code"
					label={t("children.invite.code")}
					hint={t("children.received.codeHint", { name })}
					keyboardType="number-pad"
					autoComplete="one-time-code"
				/>
			)}
			<OfflineNotice />
			<Button
				icon="checkmark"
				label={t("children.received.accept")}
				loading={acceptance.isMutating}
				disabled={!isOnline || decline.isMutating}
				onPress={handleSubmit((body) => acceptance.mutate(body))}
			/>
			<Button
				variant="secondary"
				label={t("children.received.decline")}
				loading={decline.isMutating}
				disabled={!isOnline || acceptance.isMutating}
				onPress={decline.mutate}
			/>
		</View>
	)
}
