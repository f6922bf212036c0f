import type { EntityType, SyncPage } from "@/types/api"
import type { Reader, Transaction } from "./database"
import { removeEntities, storeEntities } from "./entities"
import { isEntity } from "./entityIndex"

interface SyncState {
	cursor: string
	/** Whether a snapshot has ever been stored to its last page. */
	hasSnapshot: boolean
	isResetting: boolean
}

export async function getSyncState(reader: Reader): Promise<SyncState> {
	const [row] = await reader.query<{ cursor: string; has_snapshot: number; is_resetting: number }>(
		`SELECT cursor, has_snapshot, incoming_generation != visible_generation AS is_resetting
		FROM sync_state`,
	)
	if (!row) throw new Error("The table sync_state has no row.")
	return { cursor: row.cursor, hasSnapshot: !!row.has_snapshot, isResetting: !!row.is_resetting }
}

async function startGeneration(transaction: Transaction): Promise<void> {
	await transaction.execute("UPDATE sync_state SET incoming_generation = incoming_generation + 1")
}

async function showIncomingGeneration(transaction: Transaction): Promise<void> {
	const rows = await transaction.query<{ type: EntityType }>("SELECT DISTINCT type FROM entities")
	for (const row of rows) transaction.markChanged(row.type)
	transaction.markChanged("resources")

	await transaction.execute("UPDATE sync_state SET visible_generation = incoming_generation")
	await transaction.execute(
		"DELETE FROM entities WHERE generation < (SELECT visible_generation FROM sync_state)",
	)
	await transaction.execute("DELETE FROM resources")
}

/** Stores a page with its cursor. Returns whether a new snapshot replaced the visible data. */
export async function storeSyncPage(transaction: Transaction, page: SyncPage): Promise<boolean> {
	if (page.isReset) await startGeneration(transaction)
	const { hasSnapshot, isResetting } = await getSyncState(transaction)

	// A newer server can send types that this version of the app does not know.
	await storeEntities(transaction, page.entities.filter(isEntity), "incoming")
	await removeEntities(transaction, page.removedEntities)
	await transaction.execute("UPDATE sync_state SET cursor = ?, has_snapshot = ?", [
		page.cursor,
		Number(hasSnapshot || !page.hasMore),
	])

	// The first snapshot has no older data to keep on screen, so it is shown page by page.
	const isReplacing = isResetting && (!page.hasMore || !hasSnapshot)
	if (isReplacing) await showIncomingGeneration(transaction)
	return isReplacing
}

/** Deletes what can be fetched again, and keeps the write queue, drafts and reminders. */
export async function clearServerData(transaction: Transaction): Promise<void> {
	await startGeneration(transaction)
	await showIncomingGeneration(transaction)
	await transaction.execute("UPDATE sync_state SET cursor = '', has_snapshot = 0")
}
