import { getRandomBytes } from "expo-crypto"
import type { AppServices } from "@/types/services"
import { Database } from "./database"
import { runMigrations } from "./migrations"

const KEY_BYTE_COUNT = 32

const getFileName = (userId: string): string => `${userId}.db`
const getKeyName = (userId: string): string => `database-key.${userId}`

function generateEncryptionKey(): string {
	const bytes = Array.from(getRandomBytes(KEY_BYTE_COUNT))
	return bytes.map((byte) => byte.toString(16).padStart(2, "0")).join("")
}

export async function openUserDatabase(
	{ secureStorage, sqlDriver }: AppServices,
	userId: string,
): Promise<Database> {
	let encryptionKey = await secureStorage.getItem(getKeyName(userId))
	if (!encryptionKey) {
		// A file restored from another phone's backup is unreadable, because its key stayed there.
		await sqlDriver.deleteDatabase(getFileName(userId))
		encryptionKey = generateEncryptionKey()
		await secureStorage.setItem(getKeyName(userId), encryptionKey)
	}

	const database = new Database(await sqlDriver.openDatabase(getFileName(userId), encryptionKey))
	await database.write(runMigrations)
	return database
}

export async function deleteUserDatabase(
	{ secureStorage, sqlDriver }: AppServices,
	userId: string,
): Promise<void> {
	await secureStorage.deleteItem(getKeyName(userId))
	await sqlDriver.deleteDatabase(getFileName(userId))
}
