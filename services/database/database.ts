import { Mutex } from "es-toolkit"
import { Emitter } from "@/helpers/observable"
import type { EntityType } from "@/types/api"
import type { SqlConnection, SqlValue } from "@/types/services"
import type { WriteKind } from "@/types/writes"

export type ValueTable = "drafts" | "device_state" | "resources"

/** Names the data that a transaction changed, so that only the queries on it run again. */
export type Topic =
	| EntityType
	| "write_queue"
	| `write_queue:${WriteKind}`
	| "reminders"
	| ValueTable
	| `${ValueTable}:${string}`

export interface Reader {
	query: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>
}

export interface Transaction extends Reader {
	execute: (sql: string, parameters?: SqlValue[]) => Promise<unknown>
	markChanged: (topic: Topic) => void
}

interface ReadBatch {
	callbacks: ((reader: Reader) => Promise<unknown>)[]
	results: Promise<PromiseSettledResult<unknown>[]>
}

/** Runs reads and transactions in order and never together, so that no read sees uncommitted rows. */
export class Database {
	readonly changes = new Emitter<Topic[]>()
	private readonly mutex = new Mutex()
	private readonly reader: Reader = {
		query: (sql, parameters = []) => this.connection.getAllAsync(sql, parameters),
	}
	/** The last operation in the mutex's queue, if it is a batch that has not started. */
	private waitingBatch: ReadBatch | null = null

	constructor(private readonly connection: SqlConnection) {}

	/** Consecutive reads resolve together, so that a screen renders once for all its queries. */
	async read<Result>(callback: (reader: Reader) => Promise<Result>): Promise<Result> {
		this.waitingBatch ??= this.queueReadBatch()
		const { callbacks, results } = this.waitingBatch
		const index = callbacks.push(callback) - 1

		const result = (await results)[index] as PromiseSettledResult<Result>
		if (result.status === "rejected") throw result.reason
		return result.value
	}

	/** `callback` must use its `transaction`: a nested `read` or `write` would deadlock. */
	write<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result> {
		return this.runExclusively(async () => {
			const topics = new Set<Topic>()
			let result: Result
			await this.connection.execAsync("BEGIN")
			try {
				result = await callback({
					...this.reader,
					execute: (sql, parameters = []) => this.connection.runAsync(sql, parameters),
					markChanged: (topic) => topics.add(topic),
				})
				await this.connection.execAsync("COMMIT")
			} catch (error) {
				await this.connection.execAsync("ROLLBACK")
				throw error
			}
			if (topics.size > 0) this.changes.emit([...topics])
			return result
		})
	}

	close(): Promise<void> {
		return this.runExclusively(() => this.connection.closeAsync())
	}

	private queueReadBatch(): ReadBatch {
		const callbacks: ReadBatch["callbacks"] = []
		const results = this.runExclusively(() => {
			this.waitingBatch = null
			return Promise.allSettled(callbacks.map(async (callback) => callback(this.reader)))
		})
		return { callbacks, results }
	}

	private async runExclusively<Result>(callback: () => Promise<Result>): Promise<Result> {
		this.waitingBatch = null
		await this.mutex.acquire()
		try {
			return await callback()
		} finally {
			this.mutex.release()
		}
	}
}
