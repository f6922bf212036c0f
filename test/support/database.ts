import { Database } from "@/services/database/database"
import { storeEntities } from "@/services/database/entities"
import { runMigrations } from "@/services/database/migrations"
import type { Entity } from "@/types/entities"
import { createSqlJsDriver } from "./sqlJsDriver"

export async function createTestDatabase(entities: Entity[] = []) {
	const database = new Database(await createSqlJsDriver(new Map()).openDatabase("test.db", ""))
	await database.write(runMigrations)
	await database.write((transaction) => storeEntities(transaction, entities))
	return database
}
