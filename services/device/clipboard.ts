import * as Clipboard from "expo-clipboard"
import { i18n } from "@/lib/i18n"
import { showToast } from "@/lib/toast"

export async function copyText(text: string): Promise<void> {
	await Clipboard.setStringAsync(text)
	showToast(i18n.t("conversations.thread.copied"), "success")
}
