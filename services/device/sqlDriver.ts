import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite"
import type { SqlDriver } from "@/types/services"

export const sqlDriver: SqlDriver = {
	async openDatabase(name, encryptionKey) {
		const connection = await openDatabaseAsync(name)
		// iOS backs up the database's directory. The x'…' form skips SQLCipher's slow key derivation.
		await connection.execAsync(`PRAGMA key = "x'${encryptionKey}'"; PRAGMA journal_mode = WAL`)
		return connection
	},

	async deleteDatabase(name) {
		// deleteDatabaseAsync throws for a missing file, which opening creates.
		const connection = await openDatabaseAsync(name)
		await connection.closeAsync()
		await deleteDatabaseAsync(name)
	},
}
