import { isLanguageCode, type LanguageCode } from "@/lib/i18n"
import type { SecureStorage } from "@/types/services"

// There is no database before sign-in.
const STORAGE_KEY = "language"

export function storeLanguage(storage: SecureStorage, code: LanguageCode): Promise<void> {
	return storage.setItem(STORAGE_KEY, code)
}

/** Returns the language that was last chosen on this device. */
export async function loadStoredLanguage(storage: SecureStorage): Promise<LanguageCode | null> {
	// Android's keystore can fail to decrypt a value.
	const code = await storage.getItem(STORAGE_KEY).catch(() => null)
	return code && isLanguageCode(code) ? code : null
}
