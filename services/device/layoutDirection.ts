import { reloadAppAsync } from "expo"
import { I18nManager } from "react-native"
import type { Direction } from "@/lib/languages"
import { secureStorage } from "./secureStorage"

const STORAGE_KEY = "reloadDirection"

/**
 * React Native reads these flags at start. The `supportsRTL` and `forcesRTL` options of
 * expo-localization must stay unset, because they overwrite the flags at every start.
 */
export async function setLayoutDirection(direction: Direction): Promise<void> {
	const isRightToLeft = direction === "rtl"
	I18nManager.allowRTL(isRightToLeft)
	I18nManager.forceRTL(isRightToLeft)
	if (I18nManager.isRTL === isRightToLeft) return secureStorage.deleteItem(STORAGE_KEY)

	// If a reload did not change the direction, the next cold start does. Reloading again would loop.
	if ((await secureStorage.getItem(STORAGE_KEY)) === direction) return
	await secureStorage.setItem(STORAGE_KEY, direction)
	await reloadAppAsync("The layout direction changed.")
}
