import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { TextField } from "@/components/ui/TextField"
import type { PostComment } from "@/helpers/comments"
import { MAX_MESSAGE_LENGTH } from "@/helpers/limits"
import { buildRequiredTextSchema, buildTextSchema } from "@/helpers/validation"
import { useMutation } from "@/hooks/useMutation"
import { useDraft } from "@/hooks/useStoredValue"

interface CommentEditFormProps {
	comment: PostComment
	onClose: () => void
}

export function CommentEditForm({ comment, onClose }: CommentEditFormProps) {
	const { t } = useTranslation()
	const [draft, setDraft] = useDraft<string>(`comment:${comment.id}`)
	const text = draft ?? comment.text
	const buildSchema = comment.photo ? buildTextSchema : buildRequiredTextSchema
	const validationMessage = buildSchema(t, MAX_MESSAGE_LENGTH).safeParse(text).error?.issues[0]
		?.message

	function handleFinish() {
		setDraft(null)
		onClose()
	}

	const { mutate, isMutating, errorMessage } = useMutation(
		(api) =>
			api.PATCH("/comments/{comment_id}", {
				params: { path: { comment_id: comment.id } },
				body: { text },
			}),
		// The field shows the error, as a toast would be behind the sheet.
		{ onSuccess: handleFinish, onError: () => {} },
	)

	return (
		<View className="gap-3">
			<OfflineNotice />
			<TextField
				label={t("comments.textLabel")}
				hideLabel
				multiline
				autoFocus
				value={text}
				onChangeText={setDraft}
				error={validationMessage ?? errorMessage ?? undefined}
			/>
			<View className="flex-row gap-2">
				<Button
					variant="secondary"
					label={t("common.cancel")}
					onPress={handleFinish}
					className="flex-1"
				/>
				<Button
					label={t("common.save")}
					loading={isMutating}
					disabled={!!validationMessage}
					onPress={mutate}
					className="flex-1"
				/>
			</View>
		</View>
	)
}
