import { NavigationContext } from "@react-navigation/native"
import { use, useEffect } from "react"
import { announceMessage } from "@/lib/screenReader"

/** Announces `message` when it appears or changes. iOS has no live regions. */
export function useScreenReaderMessage(message: string | null | undefined): void {
	const navigation = use(NavigationContext)

	useEffect(() => {
		// Screens in the background stay mounted, and show the same banners.
		if (message && navigation?.isFocused() !== false) announceMessage(message)
	}, [message, navigation])
}
