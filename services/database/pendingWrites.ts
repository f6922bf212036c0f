import { omit } from "es-toolkit"
import { randomUUID } from "expo-crypto"
import type { PendingWrite, Write, WriteKind } from "@/types/writes"
import type { Reader, Transaction } from "./database"

const MAX_SERVER_ERROR_COUNT = 5

/** Writes with the same key set the same value, so only the last one needs to be sent. */
export function getReplacementKey(write: Write): string | null {
	switch (write.kind) {
		case "message":
		case "comment":
			return null
		case "read":
			return `read:${write.conversationId}`
		case "notificationRead":
		case "announcementRead":
			return `${write.kind}:${write.ids.join()}`
		case "rsvp":
			return `rsvp:${write.eventId}:${write.childId}`
		case "vote":
		case "payment":
			return `${write.kind}:${write.announcementId}`
		case "reaction":
			return `reaction:${write.postId}`
		case "preferences":
			return `preferences:${Object.keys(write.changes).sort().join()}`
	}
}

function markQueueChanged(transaction: Transaction, kind: WriteKind): void {
	transaction.markChanged(`write_queue:${kind}`)
	transaction.markChanged("write_queue")
}

async function queryWrites(reader: Reader, clauses: string): Promise<PendingWrite[]> {
	const rows = await reader.query<{ json: string; is_failed: number }>(
		`SELECT json, server_error_count >= ? AS is_failed FROM write_queue ${clauses}`,
		[MAX_SERVER_ERROR_COUNT],
	)
	return rows.map((row) => ({ ...JSON.parse(row.json), isFailed: !!row.is_failed }))
}

export function listPendingWrites(reader: Reader): Promise<PendingWrite[]> {
	return queryWrites(reader, "ORDER BY position")
}

export function listFailedWrites(reader: Reader): Promise<PendingWrite[]> {
	return queryWrites(reader, "WHERE is_failed ORDER BY position")
}

export async function getNextWrite(reader: Reader): Promise<PendingWrite | undefined> {
	const [write] = await queryWrites(reader, "WHERE NOT is_failed ORDER BY position LIMIT 1")
	return write
}

export function createPendingWrite(write: Write): PendingWrite {
	return { ...write, clientId: randomUUID(), createdAt: new Date().toISOString(), isFailed: false }
}

export async function insertPendingWrite(
	transaction: Transaction,
	write: PendingWrite,
): Promise<void> {
	await transaction.execute(
		"INSERT OR REPLACE INTO write_queue (client_id, replacement_key, json) VALUES (?, ?, ?)",
		[write.clientId, getReplacementKey(write), JSON.stringify(omit(write, ["isFailed"]))],
	)
	markQueueChanged(transaction, write.kind)
}

export function insertWrite(transaction: Transaction, write: Write): Promise<void> {
	return insertPendingWrite(transaction, createPendingWrite(write))
}

async function changeWrite(
	transaction: Transaction,
	statement: string,
	clientId: string,
): Promise<void> {
	const [row] = await transaction.query<{ kind: WriteKind }>(
		`${statement} WHERE client_id = ? RETURNING json ->> 'kind' AS kind`,
		[clientId],
	)
	if (row) markQueueChanged(transaction, row.kind)
}

export function deleteWrite(transaction: Transaction, clientId: string): Promise<void> {
	return changeWrite(transaction, "DELETE FROM write_queue", clientId)
}

export function countServerError(transaction: Transaction, clientId: string): Promise<void> {
	const statement = "UPDATE write_queue SET server_error_count = server_error_count + 1"
	return changeWrite(transaction, statement, clientId)
}

export function resetServerErrors(transaction: Transaction, clientId: string): Promise<void> {
	return changeWrite(transaction, "UPDATE write_queue SET server_error_count = 0", clientId)
}
