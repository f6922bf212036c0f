import { openDatabaseAsync } from "expo-sqlite"
import { sqlDriver } from "@/services/device/sqlDriver"
import type { SqlDriver } from "@/types/services"

/** Uses a write-ahead log as the phone does. Without shared memory, that needs exclusive locking. */
export const browserSqlDriver: SqlDriver = {
	...sqlDriver,
	async openDatabase(name) {
		const connection = await openDatabaseAsync(name)
		await connection.execAsync("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL")
		return connection
	},
}
