import { isEqual, noop, uniqBy, without } from "es-toolkit"
import { Store } from "@/helpers/observable"
import type { Database } from "@/services/database/database"
import {
	getReplacementKey,
	insertPendingWrite,
	listPendingWrites,
} from "@/services/database/pendingWrites"
import type { PendingWrite, WriteKind } from "@/types/writes"

/** Nothing else about a write changes once it is queued. */
function getVersion({ clientId, isFailed }: PendingWrite): string {
	return `${clientId}:${isFailed}`
}

/** The write queue in memory, so that a screen shows a write without waiting for the database. */
export class PendingWriteCache {
	private readonly stores = new Map<WriteKind, Store<PendingWrite[]>>()
	private uncommittedWrites: PendingWrite[] = []

	constructor(
		private readonly database: Database,
		private committedWrites: PendingWrite[],
	) {
		database.changes.subscribe((topics) => {
			// Signing out closes the database.
			if (topics.includes("write_queue")) this.reloadWrites().catch(noop)
		})
	}

	/** Returns the store of the writes of `kind`, oldest first. */
	getStore(kind: WriteKind): Store<PendingWrite[]> {
		const store = this.stores.get(kind) ?? new Store(this.listWrites(kind))
		this.stores.set(kind, store)
		return store
	}

	/** Publishes `write` at once, and resolves when it is committed. A failure withdraws it. */
	async addWrite(write: PendingWrite): Promise<void> {
		this.uncommittedWrites.push(write)
		this.publishWrites()
		try {
			await this.database.write((transaction) => insertPendingWrite(transaction, write))
			this.committedWrites.push(write)
		} finally {
			this.uncommittedWrites = without(this.uncommittedWrites, write)
			this.publishWrites()
		}
	}

	private async reloadWrites(): Promise<void> {
		this.committedWrites = await this.database.read(listPendingWrites)
		this.publishWrites()
	}

	private listWrites(kind: WriteKind): PendingWrite[] {
		const newestFirst = [...this.committedWrites, ...this.uncommittedWrites]
			.filter((write) => write.kind === kind)
			.reverse()
		return uniqBy(newestFirst, (write) => getReplacementKey(write) ?? write.clientId).reverse()
	}

	private publishWrites(): void {
		for (const [kind, store] of this.stores) {
			const writes = this.listWrites(kind)
			if (!isEqual(writes.map(getVersion), store.getValue().map(getVersion))) store.setValue(writes)
		}
	}
}
