import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { FormScreen } from "@/components/ui/FormScreen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { TextField } from "@/components/ui/TextField"
import { APP_VERSION } from "@/helpers/appVersion"
import { MAX_LONG_TEXT_LENGTH } from "@/helpers/limits"
import { buildRequiredTextSchema } from "@/helpers/validation"
import { useMutation } from "@/hooks/useMutation"
import { useDraft } from "@/hooks/useStoredValue"
import { showToast } from "@/lib/toast"
import type { FeedbackInput } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

type FeedbackDraft = Omit<FeedbackInput, "appVersion">

export function FeedbackScreen({ navigation }: RootScreenProps<"Feedback">) {
	const { t } = useTranslation()
	const [draft, setDraft] = useDraft<FeedbackDraft>("feedback")
	const [fieldError, setFieldError] = useState<string>()

	const { mutate, isMutating } = useMutation(
		(api, feedback: FeedbackDraft) =>
			api.POST("/feedback", { body: { ...feedback, appVersion: APP_VERSION } }),
		{
			onSuccess() {
				setDraft(null)
				showToast(t("feedback.sent"), "success")
				navigation.goBack()
			},
		},
	)

	function handleChangeText(text: string) {
		setFieldError(undefined)
		// The server ignores a repeated clientId, so edited text needs a new one.
		setDraft({ text, clientId: randomUUID() })
	}

	function handleSend() {
		const { error } = buildRequiredTextSchema(t, MAX_LONG_TEXT_LENGTH).safeParse(draft?.text ?? "")
		setFieldError(error?.issues[0]?.message)
		if (draft && !error) void mutate(draft)
	}

	return (
		<FormScreen
			header={<ScreenHeader variant="close" title={t("feedback.title")} />}
			banner={<OfflineNotice variant="strip" message={t("feedback.offline")} />}
			footer={<Button label={t("feedback.send")} loading={isMutating} onPress={handleSend} />}
		>
			<AppText color="muted" className="px-1">
				{t("feedback.intro")}
			</AppText>
			<Card>
				<TextField
					label={t("feedback.label")}
					hint={t("feedback.versionHint", { version: APP_VERSION })}
					error={fieldError}
					value={draft?.text ?? ""}
					onChangeText={handleChangeText}
					editable={!isMutating}
					multiline
					autoFocus
				/>
			</Card>
		</FormScreen>
	)
}
