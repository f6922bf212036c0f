import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ConversationFallback } from "@/components/conversations/ConversationFallback"
import { PeoplePicker } from "@/components/conversations/picker/PeoplePicker"
import { SelectionSubmitButton } from "@/components/conversations/picker/SelectionSubmitButton"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Notice } from "@/components/ui/Notice"
import { useConversation } from "@/hooks/useConversations"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import { useNameDisclosure } from "@/hooks/useNameDisclosure"
import type { ConversationEntity, Person } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function AddMembersScreen({ navigation, route }: RootScreenProps<"AddMembers">) {
	const { t } = useTranslation()
	const { conversationId } = route.params
	const conversation = useConversation(conversationId)
	const isOnline = useIsOnline()
	const confirmDisclosure = useNameDisclosure()
	const [clientId] = useState(randomUUID)
	const [selection, setSelection] = useState<Person[]>([])
	const { mutate, isMutating } = useMutation(
		(api) =>
			api.POST("/conversations/{conversation_id}/members", {
				params: { path: { conversation_id: conversationId } },
				body: { clientId, memberIds: selection.map(({ id }) => id) },
			}),
		{ onSuccess: handleSuccess },
	)

	async function handleSubmit() {
		if (await confirmDisclosure({})) await mutate()
	}

	/** `group` is a new one if the members were added to a direct conversation. */
	function handleSuccess(group: ConversationEntity) {
		if (group.id === conversationId) return navigation.goBack()
		navigation.popTo("Tabs", { screen: "ConversationList" })
		navigation.navigate("Conversation", { conversationId: group.id })
	}

	if (!conversation) {
		return (
			<ConversationFallback
				conversationId={conversationId}
				isReading={conversation === undefined}
			/>
		)
	}

	const hint = t(`conversations.picker.${conversation.peer ? "directHint" : "groupHint"}`)

	return (
		<PeoplePicker
			title={t("conversations.picker.addTitle")}
			banner={
				isOnline ? <Notice variant="strip" message={hint} /> : <OfflineNotice variant="strip" />
			}
			excludedPeople={conversation.members}
			selection={selection}
			onChange={setSelection}
		>
			<SelectionSubmitButton
				label={t(conversation.peer ? "conversations.picker.startGroup" : "common.add")}
				selectedCount={selection.length}
				memberCount={conversation.members.length}
				loading={isMutating}
				disabled={!isOnline}
				onPress={handleSubmit}
			/>
		</PeoplePicker>
	)
}
