import { randomUUID } from "node:crypto"
import type { ConversationEntity, MessageEntity } from "@/types/api"
import { buildPerson } from "./people"

export function buildConversation(overrides: Partial<ConversationEntity> = {}): ConversationEntity {
	return {
		type: "conversation",
		id: randomUUID(),
		kind: "group",
		name: "Dugnad",
		classId: null,
		members: [],
		firstSequenceNumber: 1,
		lastReadSequenceNumber: 0,
		isMuted: false,
		isReadOnly: false,
		createdAt: "2026-08-17T08:00:00Z",
		...overrides,
	}
}

export function buildMessage(overrides: Partial<MessageEntity> = {}): MessageEntity {
	return {
		type: "message",
		id: randomUUID(),
		clientId: randomUUID(),
		conversationId: randomUUID(),
		sequenceNumber: 1,
		sender: buildPerson(),
		text: "Hei!",
		photo: null,
		isDeleted: false,
		sentAt: new Date().toISOString(),
		...overrides,
	}
}

/** Builds messages with the given sequence numbers, and texts such as "Melding 7". */
export function buildMessages(
	{ id }: ConversationEntity,
	sequenceNumbers: number[],
	overrides: Partial<MessageEntity> = {},
): MessageEntity[] {
	const sender = buildPerson()
	return sequenceNumbers.map((sequenceNumber) =>
		buildMessage({
			conversationId: id,
			sequenceNumber,
			sender,
			text: `Melding ${sequenceNumber}`,
			...overrides,
		}),
	)
}
