import { useNavigation } from "@react-navigation/native"
import { randomUUID } from "expo-crypto"
import { useSession } from "@/contexts/SessionContext"
import { findDirectConversation } from "@/helpers/conversations"
import { listEntities } from "@/services/database/entities"
import type { ConversationEntity } from "@/types/api"
import { useMutation } from "./useMutation"

interface DirectConversationOpener {
	openDirectConversation: (userId: string) => Promise<void>
	isOpening: boolean
}

/** Opens the conversation with one person. Only starting a new one needs a connection. */
export function useOpenDirectConversation(): DirectConversationOpener {
	const navigation = useNavigation()
	const { database } = useSession()
	const { mutate, isMutating } = useMutation(
		(api, userId: string) =>
			api.POST("/conversations", { body: { clientId: randomUUID(), memberIds: [userId] } }),
		{ onSuccess: openConversation },
	)

	function openConversation({ id }: ConversationEntity) {
		navigation.navigate("Conversation", { conversationId: id }, { pop: true })
	}

	async function openDirectConversation(userId: string): Promise<void> {
		const conversations = await database.read((reader) => listEntities(reader, "conversation"))
		const conversation = findDirectConversation(conversations, userId)
		if (conversation) openConversation(conversation)
		else await mutate(userId)
	}

	return { openDirectConversation, isOpening: isMutating }
}
