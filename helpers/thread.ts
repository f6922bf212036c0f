import type { MessageEntity, Person, PhotoReference } from "@/types/api"
import type { PendingWrite } from "@/types/writes"

const MAX_GROUP_GAP_MS = 5 * 60_000

/** A stored message, or a queued one. */
export interface ThreadMessage {
	/** Stays the same when a queued message is delivered. */
	key: string
	/** The client id until the message is delivered. */
	id: string
	sender: Person
	text: string
	photo: PhotoReference | null
	sentAt: string
	isOwn: boolean
	isDeleted: boolean
	sequenceNumber?: number
	pendingWrite?: PendingWrite<"message">
}

export interface ThreadRow {
	message: ThreadMessage
	isFirstOfDay: boolean
	isFirstUnread: boolean
	isGroupStart: boolean
	isGroupEnd: boolean
}

/** How far a conversation was read when it came on screen. */
export interface ReadSnapshot {
	readPosition: number
	timestamp: number
}

/** Returns the stored messages, then the queued ones that are not stored yet. */
export function mergeMessages(
	entities: MessageEntity[],
	pendingWrites: PendingWrite<"message">[],
	user: Person,
): ThreadMessage[] {
	const storedMessages = entities.map((entity) => ({
		...entity,
		key: `${entity.sender.id}:${entity.clientId}`,
		isOwn: entity.sender.id === user.id,
	}))
	const pendingMessages = pendingWrites.map((pendingWrite) => ({
		key: `${user.id}:${pendingWrite.clientId}`,
		id: pendingWrite.clientId,
		sender: user,
		text: pendingWrite.text,
		photo: pendingWrite.photo ?? null,
		sentAt: pendingWrite.createdAt,
		isOwn: true,
		isDeleted: false,
		pendingWrite,
	}))
	const storedKeys = new Set(storedMessages.map(({ key }) => key))
	return [...storedMessages, ...pendingMessages.filter(({ key }) => !storedKeys.has(key))]
}

/** Drops the messages before the last gap in sequence numbers. Sync can deliver single old ones. */
export function getLastContiguousRun(messages: MessageEntity[]): MessageEntity[] {
	const startIndex = messages.findLastIndex(
		(message, index) => messages[index - 1]?.sequenceNumber !== message.sequenceNumber - 1,
	)
	return messages.slice(startIndex)
}

/** A message that is sent while the conversation is on screen gets no marker. */
function findFirstUnread(
	messages: ThreadMessage[],
	{ readPosition, timestamp }: ReadSnapshot,
): ThreadMessage | undefined {
	const hasOlderUnread = (messages[0]?.sequenceNumber ?? 0) > readPosition + 1
	if (hasOlderUnread) return undefined

	const message = messages.find(
		({ sequenceNumber = 0, isOwn, isDeleted }) =>
			sequenceNumber > readPosition && !isOwn && !isDeleted,
	)
	return message && Date.parse(message.sentAt) <= timestamp ? message : undefined
}

function continuesGroup(previous: ThreadMessage, message: ThreadMessage): boolean {
	if (previous.pendingWrite && message.pendingWrite) {
		return !previous.pendingWrite.isFailed && !message.pendingWrite.isFailed
	}
	return (
		!message.pendingWrite &&
		previous.sender.id === message.sender.id &&
		Date.parse(message.sentAt) - Date.parse(previous.sentAt) <= MAX_GROUP_GAP_MS
	)
}

/**
 * Separators are part of a message's row. As rows of their own they would move when an older page
 * is added, and the list keeps its scroll position by its first visible row.
 */
export function buildThreadRows(messages: ThreadMessage[], snapshot: ReadSnapshot): ThreadRow[] {
	const firstUnread = findFirstUnread(messages, snapshot)
	const days = messages.map(({ sentAt }) => new Date(sentAt).setHours(0, 0, 0, 0))
	const rows = messages.map((message, index) => {
		const previous = messages[index - 1]
		const isFirstOfDay = !previous || days[index] !== days[index - 1]
		const isFirstUnread = message === firstUnread
		const isGroupStart = isFirstOfDay || isFirstUnread || !continuesGroup(previous, message)
		return { message, isFirstOfDay, isFirstUnread, isGroupStart }
	})
	return rows.map((row, index) => ({ ...row, isGroupEnd: rows[index + 1]?.isGroupStart ?? true }))
}
