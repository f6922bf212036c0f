import { groupBy } from "es-toolkit"
import type { ConversationSummary } from "@/helpers/conversationList"
import { addTitle, type TitledConversation } from "@/helpers/conversations"
import { mergeMessages } from "@/helpers/thread"
import { useEntities, useLatestPerParent } from "./useEntities"
import { usePendingWrites } from "./usePendingWrites"
import { useProfile } from "./useProfile"
import { useReadStates } from "./useReadStates"

/** Returns undefined while reading, and null if the user is not in such a conversation. */
export function useConversation(conversationId: string): TitledConversation | null | undefined {
	const profile = useProfile()
	// The tab badge keeps the whole list cached, so a screen has its conversation in the first render.
	const conversations = useEntities("conversation")
	const classes = useEntities("class")
	if (!conversations || !classes) return undefined

	const conversation = conversations.find(({ id }) => id === conversationId)
	return conversation ? addTitle(conversation, classes, profile.id) : null
}

/** Returns every conversation with its last message and unread count, or undefined while reading. */
export function useConversationSummaries(): ConversationSummary[] | undefined {
	const profile = useProfile()
	const conversations = useEntities("conversation")
	const classes = useEntities("class")
	const latestMessages = useLatestPerParent("message")
	const pendingWrites = usePendingWrites("message")
	const readStates = useReadStates()
	if (!conversations || !classes || !latestMessages) return undefined

	const messagesById = groupBy(latestMessages, (message) => message.conversationId)
	const writesById = groupBy(pendingWrites, (write) => write.conversationId)
	return conversations.map((conversation) => {
		const { id } = conversation
		return {
			...addTitle(conversation, classes, profile.id),
			lastMessage: mergeMessages(messagesById[id] ?? [], writesById[id] ?? [], profile).at(-1),
			unreadCount: readStates?.[id]?.unreadCount ?? 0,
		}
	})
}
