import initSqlJs, { type Database } from "sql.js"
import type { SqlDriver, SqlValue } from "@/types/services"

/** Real SQLite in memory. A database keeps its rows after `closeAsync`, as a file would. */
export function createSqlJsDriver(files: Map<string, Database>): SqlDriver {
	return {
		async openDatabase(name) {
			const database = files.get(name) ?? new (await initSqlJs()).Database()
			files.set(name, database)
			let isClosed = false

			function getOpenDatabase() {
				if (isClosed) throw new Error(`The connection to ${name} is closed.`)
				return database
			}

			return {
				execAsync: async (sql) => void getOpenDatabase().exec(sql),
				runAsync: async (sql, parameters) => getOpenDatabase().run(sql, parameters),
				async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
					const statement = getOpenDatabase().prepare(sql, parameters)
					const rows: Row[] = []
					while (statement.step()) rows.push(statement.getAsObject() as Row)
					statement.free()
					return rows
				},
				async closeAsync() {
					isClosed = true
				},
			}
		},
		deleteDatabase: async (name) => void files.delete(name),
	}
}
