import * as Linking from "expo-linking"
import { Platform } from "react-native"
import { i18n } from "@/lib/i18n"
import { showToast } from "@/lib/toast"

export function openLink(url: string): void {
	Linking.openURL(url).catch(() => showToast(i18n.t("common.linkFailed"), "error"))
}

export function openMap(address: string): void {
	const prefix = Platform.OS === "ios" ? "maps:?q=" : "geo:0,0?q="
	openLink(prefix + encodeURIComponent(address))
}

/**
 * Calls `listener` with the last link that opened the app, and with each later one. Returns a
 * function that unsubscribes.
 */
export function subscribeToLinks(listener: (url: string) => void): () => void {
	// `getInitialURL` misses a link that makes Android recreate the app's ended process.
	const lastUrl = Linking.getLinkingURL()
	if (lastUrl) listener(lastUrl)
	const subscription = Linking.addEventListener("url", ({ url }) => listener(url))
	return () => subscription.remove()
}
