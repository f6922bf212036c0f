import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { AppState } from "react-native"
import { useSession } from "@/contexts/SessionContext"
import { showErrorToast } from "@/services/api/errors"
import { insertReadMarkers } from "@/services/database/announcementReads"
import type { AnnouncementEntity } from "@/types/api"

/** Marks `announcements` as read while the screen is focused and the app is in the foreground. */
export function useAnnouncementReadTracking(announcements: AnnouncementEntity[]): void {
	const { userId, database, queue } = useSession()
	// `useIsFocused` would render the screen at each change of tab.
	const navigation = useNavigation()
	const ids = announcements
		.filter(({ author, isReadOnly }) => author.id !== userId && !isReadOnly)
		.map(({ id }) => id)
	const idsKey = ids.join()

	const markRead = useEffectEvent(async () => {
		if (!navigation.isFocused() || AppState.currentState === "background") return
		try {
			if (await database.write((transaction) => insertReadMarkers(transaction, ids))) {
				void queue.flush()
			}
		} catch (error) {
			showErrorToast(error)
		}
	})

	useEffect(() => {
		if (!idsKey) return
		void markRead()
		const subscription = AppState.addEventListener("change", () => void markRead())
		const unsubscribeFromFocus = navigation.addListener("focus", () => void markRead())
		return () => {
			subscription.remove()
			unsubscribeFromFocus()
		}
	}, [navigation, idsKey])
}
