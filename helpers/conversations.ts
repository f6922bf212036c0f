import type { ConversationEntity } from "@/types/api"

export function findDirectConversation(
	conversations: ConversationEntity[],
	otherUserId: string,
): ConversationEntity | undefined {
	return conversations.find(
		({ kind, members }) => kind === "direct" && members.some(({ id }) => id === otherUserId),
	)
}
