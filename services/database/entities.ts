import { chunk } from "es-toolkit"
import type { EntityReference, EntityType } from "@/types/api"
import type { Entity, EntityOfType } from "@/types/entities"
import type { SqlValue } from "@/types/services"
import type { Reader, Transaction } from "./database"
import { getEntityIndex } from "./entityIndex"

const ROWS_PER_STATEMENT = 500

/** `clauses` continues a WHERE clause, and `parameters` are its values. */
export async function queryEntities<Type extends EntityType>(
	reader: Reader,
	type: Type,
	clauses: string,
	parameters: SqlValue[] = [],
): Promise<EntityOfType<Type>[]> {
	const rows = await reader.query<{ json: string }>(
		`SELECT json FROM visible_entities WHERE type = ? ${clauses}`,
		[type, ...parameters],
	)
	return rows.map((row) => JSON.parse(row.json))
}

export async function getEntity<Type extends EntityType>(
	reader: Reader,
	type: Type,
	id: string,
): Promise<EntityOfType<Type> | null> {
	const [entity] = await queryEntities(reader, type, "AND id = ?", [id])
	return entity ?? null
}

/** Returns entities in ascending order of their sort key. */
export function listEntities<Type extends EntityType>(
	reader: Reader,
	type: Type,
	parentId?: string,
): Promise<EntityOfType<Type>[]> {
	return parentId === undefined
		? queryEntities(reader, type, "ORDER BY sort_key, id")
		: queryEntities(reader, type, "AND parent_id = ? ORDER BY sort_key, id", [parentId])
}

/** Returns the last `limit` entities of a parent, in ascending order of their sort key. */
export async function listLastEntities<Type extends EntityType>(
	reader: Reader,
	type: Type,
	parentId: string,
	limit: number,
): Promise<EntityOfType<Type>[]> {
	const clauses = "AND parent_id = ? ORDER BY sort_key DESC, id DESC LIMIT ?"
	return (await queryEntities(reader, type, clauses, [parentId, limit])).reverse()
}

export function listLatestPerParent<Type extends EntityType>(
	reader: Reader,
	type: Type,
): Promise<EntityOfType<Type>[]> {
	// With MAX, SQLite takes the bare column `id` from the row that has the maximum.
	const clauses = `AND id IN (SELECT id FROM (
		SELECT id, MAX(sort_key) FROM visible_entities WHERE type = ? GROUP BY parent_id
	))`
	return queryEntities(reader, type, clauses, [type])
}

/** Only sync writes to the "incoming" generation, which is the visible one except during a reset. */
export async function storeEntities(
	transaction: Transaction,
	entities: Entity[],
	generation: "visible" | "incoming" = "visible",
): Promise<void> {
	const placeholders = `((SELECT ${generation}_generation FROM sync_state), ?, ?, ?, ?, ?)`
	for (const batch of chunk(entities, ROWS_PER_STATEMENT)) {
		await transaction.execute(
			`INSERT OR REPLACE INTO entities (generation, type, id, parent_id, sort_key, json)
			VALUES ${batch.map(() => placeholders).join(", ")}`,
			batch.flatMap((entity) => {
				const { parentId = null, sortKey = 0 } = getEntityIndex(entity)
				return [entity.type, entity.id, parentId, sortKey, JSON.stringify(entity)]
			}),
		)
	}
	for (const entity of entities) transaction.markChanged(entity.type)
}

export async function removeEntities(
	transaction: Transaction,
	references: EntityReference[],
): Promise<void> {
	for (const type of new Set(references.map((reference) => reference.type))) {
		const ids = references.filter((reference) => reference.type === type).map(({ id }) => id)
		await transaction.execute(
			`DELETE FROM entities
			WHERE generation IN (
				SELECT visible_generation FROM sync_state UNION SELECT incoming_generation FROM sync_state
			) AND type = ? AND id IN (SELECT value FROM json_each(?))`,
			[type, JSON.stringify(ids)],
		)
		transaction.markChanged(type)
	}
}
