import { Backoff } from "@/helpers/backoff"
import { Emitter } from "@/helpers/observable"
import { ApiError } from "@/services/api/errors"
import type { Database } from "@/services/database/database"
import {
	countServerError,
	createPendingWrite,
	deleteWrite,
	getNextWrite,
	resetServerErrors,
} from "@/services/database/pendingWrites"
import type { SyncEngine } from "@/services/sync/syncEngine"
import type { PendingWrite, Write } from "@/types/writes"
import type { PendingWriteCache } from "./pendingWriteCache"
import { restoreTextDraft } from "./textDrafts"

export interface WriteRejection {
	error: ApiError
	/** The composer's draft including the write's text, or "" for other kinds of write. */
	draft: string
}

/** Sends stored writes one at a time, in order, until the server accepts or rejects each. */
export class WriteQueue {
	readonly rejections = new Emitter<WriteRejection>()

	private readonly backoff = new Backoff()
	private isFlushing = false
	private isStopped = false

	constructor(
		private readonly database: Database,
		private readonly cache: PendingWriteCache,
		private readonly sync: SyncEngine,
		private readonly sendWrite: (write: PendingWrite) => Promise<unknown>,
	) {}

	/** Resolves when the write is stored on the device. */
	async enqueueWrite(write: Write): Promise<void> {
		await this.cache.addWrite(createPendingWrite(write))
		void this.flush()
	}

	async retryWrite(clientId: string): Promise<void> {
		await this.database.write((transaction) => resetServerErrors(transaction, clientId))
		this.backoff.resetDelay()
		void this.flush()
	}

	discardWrite(clientId: string): Promise<void> {
		return this.database.write((transaction) => deleteWrite(transaction, clientId))
	}

	/** Starts sending without waiting for the backoff, unless a write is in flight already. */
	readonly flush = async (): Promise<void> => {
		if (this.isFlushing) return
		this.isFlushing = true
		this.backoff.cancelRetry()
		let hasSentWrite = false
		try {
			while (!this.isStopped) {
				const write = await this.database.read(getNextWrite)
				if (!write) break
				await this.processWrite(write)
				this.backoff.resetDelay()
				hasSentWrite = true
			}
		} catch {
			if (!this.isStopped) this.backoff.scheduleRetry(this.flush)
		} finally {
			this.isFlushing = false
			// One sync for all the writes: a sync after each would compete with the next write.
			if (hasSentWrite) this.sync.scheduleSync()
		}
	}

	stop(): void {
		this.isStopped = true
		this.backoff.cancelRetry()
	}

	/** Throws if the write stays in the queue. */
	private async processWrite(write: PendingWrite): Promise<void> {
		try {
			await this.sync.storeResponse(
				() => this.sendWrite(write),
				(transaction) => deleteWrite(transaction, write.clientId),
			)
		} catch (error) {
			if (!(error instanceof ApiError)) throw error
			if (error.status === 500) {
				await this.database.write((transaction) => countServerError(transaction, write.clientId))
			}
			if (error.isRetryable || error.status === 401) throw error

			const draft = await this.database.write(async (transaction) => {
				await deleteWrite(transaction, write.clientId)
				return restoreTextDraft(transaction, write)
			})
			this.rejections.emit({ error, draft })
		}
	}
}
