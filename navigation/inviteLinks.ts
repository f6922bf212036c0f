import { noop } from "es-toolkit"
import { parseInviteLink } from "@/helpers/inviteCodes"
import { Store } from "@/helpers/observable"
import { subscribeToLinks } from "@/services/device/links"
import type { SecureStorage } from "@/types/services"

const STORAGE_KEY = "pendingInviteCode"

/**
 * Holds a link's class code through sign-in and Profile setup, where `linking` would drop it. The
 * code is also stored, because the system can end the app while the user is in Vipps or BankID.
 */
export const pendingInviteCode = new Store<string | null>(null)

export function consumeInviteCode(storage: SecureStorage): string | null {
	const code = pendingInviteCode.getValue()
	if (code) storage.deleteItem(STORAGE_KEY).catch(noop)
	pendingInviteCode.setValue(null)
	return code
}

async function restoreInviteCode(storage: SecureStorage): Promise<void> {
	const code = await storage.getItem(STORAGE_KEY)
	if (code) pendingInviteCode.setValue(code)
}

async function storeInviteCode(storage: SecureStorage, url: string): Promise<void> {
	const code = parseInviteLink(url)
	if (!code) return
	await storage.setItem(STORAGE_KEY, code).catch(noop)
	pendingInviteCode.setValue(code)
}

/** Returns a function that unsubscribes. */
export function subscribeToInviteLinks(storage: SecureStorage): () => void {
	const restoration = restoreInviteCode(storage).catch(noop)
	return subscribeToLinks((url) => void restoration.then(() => storeInviteCode(storage, url)))
}
