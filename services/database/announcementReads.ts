import type { Transaction } from "./database"
import { insertWrite } from "./pendingWrites"
import { getValue, setValue } from "./values"

/** Queues one write for the `ids` that this device has not marked yet. Returns whether there were any. */
export async function insertReadMarkers(transaction: Transaction, ids: string[]): Promise<boolean> {
	const newIds = []
	for (const id of ids) {
		const key = `announcementRead:${id}`
		if (await getValue<boolean>(transaction, "device_state", key)) continue
		await setValue(transaction, "device_state", key, true)
		newIds.push(id)
	}
	if (newIds.length === 0) return false

	await insertWrite(transaction, { kind: "announcementRead", ids: newIds })
	return true
}
