import { randomUUID } from "expo-crypto"
import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { FormScreen } from "@/components/ui/FormScreen"
import { Notice } from "@/components/ui/Notice"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { TextField } from "@/components/ui/TextField"
import { MAX_MESSAGE_LENGTH } from "@/helpers/limits"
import { buildTextSchema } from "@/helpers/validation"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import { useDraft } from "@/hooks/useStoredValue"
import { showToast } from "@/lib/toast"
import type { RootScreenProps } from "@/types/navigation"

export function ReportScreen({ navigation, route }: RootScreenProps<"Report">) {
	const { t } = useTranslation()
	const { targetType, targetId } = route.params
	const isOnline = useIsOnline()
	// A report whose response was lost is updated, also after the screen has been closed.
	const [sentClientId, setSentClientId] = useDraft<string>(`reportClientId:${targetId}`)
	const [draft, setDraft] = useDraft<string>(`report:${targetId}`)
	const reason = draft ?? ""
	const validation = buildTextSchema(t, MAX_MESSAGE_LENGTH).safeParse(reason)

	const { mutate: sendReport, isMutating } = useMutation(
		(api, clientId: string) =>
			api.POST("/reports", { body: { clientId, targetType, targetId, reason } }),
		{
			onSuccess: () => {
				setDraft(null)
				setSentClientId(null)
				showToast(t("safety.report.sent"), "success")
				if (navigation.isFocused()) navigation.goBack()
			},
		},
	)

	async function handleSubmit() {
		const clientId = sentClientId ?? randomUUID()
		setSentClientId(clientId)
		await sendReport(clientId)
	}

	return (
		<FormScreen
			header={<ScreenHeader variant="close" title={t(`safety.report.title.${targetType}`)} />}
			banner={<OfflineNotice variant="strip" />}
			footer={
				<Button
					label={t("safety.report.submit")}
					loading={isMutating}
					disabled={!isOnline || !validation.success}
					onPress={handleSubmit}
				/>
			}
		>
			<Card className="gap-4">
				<AppText color="muted">{t("safety.report.explanation")}</AppText>
				<TextField
					multiline
					label={t("safety.report.reason")}
					placeholder={t("safety.report.reasonPlaceholder")}
					value={reason}
					error={validation.error?.issues[0]?.message}
					onChangeText={(text) => setDraft(text || null)}
				/>
			</Card>
			<Notice icon="call" message={t("safety.report.emergency")} />
		</FormScreen>
	)
}
