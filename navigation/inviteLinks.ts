import { Linking } from "react-native"
import { parseInviteLink } from "@/helpers/inviteCodes"
import { Store } from "@/helpers/observable"

/** Holds a link's class code through sign-in and Profile setup, where `linking` would drop it. */
export const pendingInviteCode = new Store<string | null>(null)

export function consumeInviteCode(): string | null {
	const code = pendingInviteCode.getValue()
	pendingInviteCode.setValue(null)
	return code
}

function storeInviteCode(url: string | null): void {
	const code = url && parseInviteLink(url)
	if (code) pendingInviteCode.setValue(code)
}

async function storeInitialInviteCode(): Promise<void> {
	storeInviteCode(await Linking.getInitialURL())
}

/** Returns a function that unsubscribes. */
export function subscribeToInviteLinks(): () => void {
	void storeInitialInviteCode()
	const subscription = Linking.addEventListener("url", ({ url }) => storeInviteCode(url))
	return () => subscription.remove()
}
