import { isLanguageCode, type LanguageCode } from "@/lib/languages"
import type { SecureStorage } from "@/types/services"

/**
 * There is no database before sign-in. "language" is the last selection on this device, and
 * "unsavedLanguage" one made on the sign-in screen that no profile has yet.
 */
type StorageKey = "language" | "unsavedLanguage"

export function storeLanguage(
	storage: SecureStorage,
	key: StorageKey,
	code: LanguageCode | null,
): Promise<void> {
	return code ? storage.setItem(key, code) : storage.deleteItem(key)
}

export async function loadStoredLanguage(
	storage: SecureStorage,
	key: StorageKey,
): Promise<LanguageCode | null> {
	// Android's keystore can fail to decrypt a value.
	const code = await storage.getItem(key).catch(() => null)
	return code && isLanguageCode(code) ? code : null
}
