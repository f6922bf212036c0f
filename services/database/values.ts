import type { Reader, Transaction, ValueTable } from "./database"

export async function getValue<Value>(
	reader: Reader,
	table: ValueTable,
	key: string,
): Promise<Value | null> {
	const [row] = await reader.query<{ json: string }>(`SELECT json FROM ${table} WHERE key = ?`, [
		key,
	])
	return row ? JSON.parse(row.json) : null
}

/** Stores `value` as JSON. Null deletes the row. */
export async function setValue(
	transaction: Transaction,
	table: ValueTable,
	key: string,
	value: unknown,
): Promise<void> {
	if (value === null) {
		await transaction.execute(`DELETE FROM ${table} WHERE key = ?`, [key])
	} else {
		const sql = `INSERT OR REPLACE INTO ${table} (key, json) VALUES (?, ?)`
		await transaction.execute(sql, [key, JSON.stringify(value)])
	}
	transaction.markChanged(`${table}:${key}`)
}
