import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { FormScreen } from "@/components/ui/FormScreen"
import { FormTextField } from "@/components/ui/FormTextField"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation"
import { useGroupNameForm } from "@/hooks/useGroupNameForm"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import type { ConversationUpdate } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function RenameConversationScreen({
	navigation,
	route,
}: RootScreenProps<"RenameConversation">) {
	const { t } = useTranslation()
	const { conversationId, name } = route.params
	const isOnline = useIsOnline()
	const { control, formState, handleSubmit } = useGroupNameForm(name)
	const { mutate, isMutating } = useMutation(
		(api, body: ConversationUpdate) =>
			api.PATCH("/conversations/{conversation_id}", {
				params: { path: { conversation_id: conversationId } },
				body,
			}),
		{ onSuccess: () => navigation.goBack() },
	)
	useDiscardConfirmation(formState.isDirty && !isMutating)
	const handleSave = handleSubmit((body) => mutate(body))

	return (
		<FormScreen
			header={<ScreenHeader variant="close" title={t("conversations.settings.rename")} />}
			banner={<OfflineNotice variant="strip" />}
			footer={
				<Button
					label={t("common.save")}
					loading={isMutating}
					disabled={!isOnline}
					onPress={handleSave}
				/>
			}
		>
			<Card>
				<FormTextField
					autoFocus
					control={control}
					name="name"
					label={t("conversations.settings.name")}
					hint={t("conversations.settings.nameHint")}
					enterKeyHint="done"
					onSubmitEditing={() => handleSave()}
				/>
			</Card>
		</FormScreen>
	)
}
