import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { PeoplePicker } from "@/components/conversations/picker/PeoplePicker"
import { SelectionSubmitButton } from "@/components/conversations/picker/SelectionSubmitButton"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { FormTextField } from "@/components/ui/FormTextField"
import { findDirectConversation } from "@/helpers/conversations"
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation"
import { useEntities } from "@/hooks/useEntities"
import { useGroupNameForm } from "@/hooks/useGroupNameForm"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import { useNameDisclosure } from "@/hooks/useNameDisclosure"
import type { ConversationEntity, Person } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function NewConversationScreen({ navigation }: RootScreenProps<"NewConversation">) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const confirmDisclosure = useNameDisclosure()
	const conversations = useEntities("conversation") ?? []
	const [clientId] = useState(randomUUID)
	const [selection, setSelection] = useState<Person[]>([])
	const { control, formState, handleSubmit } = useGroupNameForm("")
	const { mutate, isMutating } = useMutation(
		(api, name: string | null) =>
			api.POST("/conversations", {
				body: { clientId, name, memberIds: selection.map(({ id }) => id) },
			}),
		{ onSuccess: openConversation },
	)
	useDiscardConfirmation(formState.isDirty && selection.length > 1 && !isMutating)

	const isGroup = selection.length > 1
	const peer = isGroup ? undefined : selection[0]
	const existingConversation = peer && findDirectConversation(conversations, peer.id)

	function openConversation({ id }: ConversationEntity) {
		navigation.replace("Conversation", { conversationId: id })
	}

	const handleCreateGroup = handleSubmit(async ({ name }) => {
		if (await confirmDisclosure({})) await mutate(name)
	})

	function handleStartDirect() {
		if (existingConversation) openConversation(existingConversation)
		else void mutate(null)
	}

	return (
		<PeoplePicker
			title={t("conversations.picker.newTitle")}
			banner={<OfflineNotice variant="strip" message={t("conversations.picker.offline")} />}
			selection={selection}
			onChange={setSelection}
		>
			{isGroup && (
				<FormTextField
					hideLabel
					control={control}
					name="name"
					icon="people-outline"
					label={t("conversations.picker.groupName")}
					enterKeyHint="done"
				/>
			)}
			<SelectionSubmitButton
				label={t(`conversations.picker.${isGroup ? "startGroup" : "startDirect"}`)}
				selectedCount={selection.length}
				memberCount={1}
				loading={isMutating}
				disabled={!isOnline && !existingConversation}
				onPress={isGroup ? handleCreateGroup : handleStartDirect}
			/>
		</PeoplePicker>
	)
}
