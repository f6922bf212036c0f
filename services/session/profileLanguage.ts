import { setLanguage } from "@/lib/i18n"
import { getLanguage, type LanguageCode } from "@/lib/languages"
import type { Database } from "@/services/database/database"
import { getEntity } from "@/services/database/entities"
import { listPendingWrites } from "@/services/database/pendingWrites"

/** Includes a queued change, and waits for the transactions that have started. */
export function readProfileLanguage(
	database: Database,
	userId: string,
): Promise<LanguageCode | null> {
	return database.read(async (reader) => {
		const profile = await getEntity(reader, "profile", userId)
		const queuedLocales = (await listPendingWrites(reader)).flatMap((write) =>
			write.kind === "preferences" ? (write.changes.locale ?? []) : [],
		)
		const locale = queuedLocales.at(-1) ?? profile?.locale
		return locale ? getLanguage(locale).code : null
	})
}

export async function loadProfileLanguage(database: Database, userId: string): Promise<void> {
	const code = await readProfileLanguage(database, userId)
	if (code) await setLanguage(code)
}
