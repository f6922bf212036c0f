import { Backoff } from "@/helpers/backoff"
import { Emitter, Store } from "@/helpers/observable"
import type { ApiClient } from "@/services/api/client"
import { unwrap } from "@/services/api/unwrap"
import type { Database, Transaction } from "@/services/database/database"
import { getEntity, listLastEntities, storeEntities } from "@/services/database/entities"
import { extractEntities } from "@/services/database/entityIndex"
import { getSyncState, storeSyncPage } from "@/services/database/syncState"
import { setValue } from "@/services/database/values"
import type { MessageEntity } from "@/types/api"
import { ConflictTracker } from "./conflicts"

const DEBOUNCE_MS = 200
const SLOW_THRESHOLD_MS = 2000

/** Keeps the stored entities equal to what the server lets the user see. */
export class SyncEngine {
	readonly isFirstLoad: Store<boolean>
	readonly isSlow = new Store(false)
	/** What the last sync failed with, or null if it succeeded. */
	readonly error = new Store<unknown>(null)
	readonly resetCount = new Store(0)
	/** Emits after each successful sync, when the stored data is complete. */
	readonly completions = new Emitter<void>()

	private readonly conflicts = new ConflictTracker()
	private readonly backoff = new Backoff()
	private lastRun: Promise<void> = Promise.resolve()
	private isRunWaiting = false
	private debounceTimer: ReturnType<typeof setTimeout> | undefined
	private isStopped = false

	constructor(
		private readonly api: ApiClient,
		private readonly database: Database,
		hasSnapshot: boolean,
	) {
		this.isFirstLoad = new Store(!hasSnapshot)
	}

	/** Resolves when a sync that started after this call has ended. A failure is put in `error`. */
	readonly syncNow = (): Promise<void> => {
		if (!this.isRunWaiting) {
			this.isRunWaiting = true
			this.lastRun = this.lastRun.then(() => {
				this.isRunWaiting = false
				return this.runSync()
			})
		}
		return this.lastRun
	}

	/** Merges a burst of calls into one sync. Later calls do not postpone it. */
	scheduleSync(): void {
		if (!this.isStopped) this.debounceTimer ??= setTimeout(this.syncNow, DEBOUNCE_MS)
	}

	stop(): void {
		this.isStopped = true
		this.cancelTimers()
	}

	/**
	 * Runs `request` and stores the entities in its response, in one transaction with `onStore`.
	 * If sync changed one of them meanwhile, the response may be the older version, and sync would
	 * not send the newer one again. Another sync then takes the response's place.
	 */
	storeResponse<Data>(
		request: () => Promise<Data>,
		onStore?: (transaction: Transaction) => Promise<void>,
	): Promise<Data> {
		return this.conflicts.trackRequest(async (changes) => {
			const data = await request()
			const entities = extractEntities(data)
			const isStored = await this.database.write(async (transaction) => {
				if (changes.includesAny(entities)) return false
				await storeEntities(transaction, entities)
				await onStore?.(transaction)
				// No page holds an older version of a message than the one that was sent.
				this.conflicts.recordChanges(entities.filter((entity) => entity.type !== "message"))
				return true
			})
			if (!isStored) {
				await this.syncNow()
				if (onStore) await this.database.write(onStore)
			}
			return data
		})
	}

	/** Stores the response under `key`, unless the user's access changed while it was in flight. */
	storeResource(key: string, request: () => Promise<unknown>): Promise<void> {
		return this.conflicts.trackRequest(async (changes) => {
			const data = await request()
			await this.database.write(async (transaction) => {
				if (!changes.hasReset) await setValue(transaction, "resources", key, data)
			})
		})
	}

	/** Stores a message from the socket if it is its conversation's next one, and syncs on a gap. */
	async storeNewMessage(message: MessageEntity): Promise<void> {
		await this.database.write(async (transaction) => {
			const conversation = await getEntity(transaction, "conversation", message.conversationId)
			const [last] = await listLastEntities(transaction, "message", message.conversationId, 1)
			const expectedNumber = (last?.sequenceNumber ?? 0) + 1

			if (!conversation || message.sequenceNumber > expectedNumber) this.scheduleSync()
			else if (message.sequenceNumber === expectedNumber)
				await storeEntities(transaction, [message])
		})
	}

	private cancelTimers(): void {
		this.backoff.cancelRetry()
		clearTimeout(this.debounceTimer)
		this.debounceTimer = undefined
	}

	private async runSync(): Promise<void> {
		this.cancelTimers()
		const slowTimer = setTimeout(() => this.isSlow.setValue(true), SLOW_THRESHOLD_MS)
		try {
			let hasMore = true
			while (hasMore && !this.isStopped) hasMore = await this.syncPage()
			if (this.isStopped) return

			// This read waits for the screens' queries, so that no empty state shows before their data.
			const { hasSnapshot } = await this.database.read(getSyncState)
			this.isFirstLoad.setValue(!hasSnapshot)
			this.error.setValue(null)
			this.backoff.resetDelay()
			this.completions.emit()
		} catch (error) {
			if (this.isStopped) return
			this.error.setValue(error)
			this.backoff.scheduleRetry(this.syncNow)
		} finally {
			clearTimeout(slowTimer)
			this.isSlow.setValue(false)
		}
	}

	/** Returns whether another page must be fetched. */
	private syncPage(): Promise<boolean> {
		return this.conflicts.trackRequest(async (changes) => {
			const { cursor } = await this.database.read(getSyncState)
			const page = await unwrap(this.api.GET("/sync", { params: { query: { since: cursor } } }))
			const references = [...page.entities, ...page.removedEntities]
			if (this.isStopped) return false

			return this.database.write(async (transaction) => {
				// The page may predate a write whose result is on screen, so it is fetched again.
				if (changes.includesAny(references)) return true
				const isReplaced = await storeSyncPage(transaction, page)
				this.conflicts.recordChanges(references, isReplaced)
				if (isReplaced) this.resetCount.setValue(this.resetCount.getValue() + 1)
				return page.hasMore
			})
		})
	}
}
