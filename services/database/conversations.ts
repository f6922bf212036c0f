import type { MessageEntity } from "@/types/api"
import type { Reader } from "./database"

export interface ReadState {
	conversationId: string
	/** The sequence number of the last read message, including a queued read write. */
	readPosition: number
	lastSequenceNumber: number
	unreadCount: number
}

// Sequence numbers have no gaps, so subtracting them also counts the messages that are not stored.
const READ_STATE_QUERY = `
	SELECT conversationId, readPosition, lastSequenceNumber, MAX(0, lastSequenceNumber - readPosition - (
		SELECT COUNT(*) FROM visible_entities
		WHERE type = 'message' AND parent_id = conversationId AND sort_key > readPosition AND (
			json ->> 'isDeleted' OR json ->> '$.sender.id' IN (SELECT value FROM json_each(?))
		)
	)) AS unreadCount
	FROM (
		SELECT
			id AS conversationId,
			MAX(json ->> 'lastReadSequenceNumber', IFNULL((
				SELECT json ->> 'sequenceNumber' FROM write_queue
				WHERE replacement_key = 'read:' || conversation.id
			), 0)) AS readPosition,
			IFNULL((
				SELECT MAX(sort_key) FROM visible_entities
				WHERE type = 'message' AND parent_id = conversation.id
			), 0) AS lastSequenceNumber
		FROM visible_entities AS conversation WHERE type = 'conversation'
	)`

/** Deleted messages and those from `ignoredSenderIds` are not counted as unread. */
export function listReadStates(reader: Reader, ignoredSenderIds: string[]): Promise<ReadState[]> {
	return reader.query<ReadState>(READ_STATE_QUERY, [JSON.stringify(ignoredSenderIds)])
}

/** Returns the stored messages from `sequenceNumber` on, oldest first. */
export async function listMessagesFrom(
	reader: Reader,
	conversationId: string,
	sequenceNumber: number,
): Promise<MessageEntity[]> {
	const rows = await reader.query<{ json: string }>(
		`SELECT json FROM visible_entities
		WHERE type = 'message' AND parent_id = ? AND sort_key >= ? ORDER BY sort_key`,
		[conversationId, sequenceNumber],
	)
	return rows.map((row) => JSON.parse(row.json))
}
