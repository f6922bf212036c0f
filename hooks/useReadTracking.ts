import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"
import { AppState, type AppStateStatus } from "react-native"
import type { ReadSnapshot } from "@/helpers/thread"
import type { ReadState } from "@/services/database/conversations"
import { useEnqueue } from "./useEnqueue"

/**
 * Marks the conversation as read while its last message is on screen. Returns how far it was read
 * when it was opened, or when the app last came to the foreground.
 */
export function useReadTracking(
	{ conversationId, readPosition, lastSequenceNumber, unreadCount }: ReadState,
	isAtBottom: boolean,
): ReadSnapshot {
	const enqueue = useEnqueue()
	const isFocused = useIsFocused()
	const [isForeground, setIsForeground] = useState(AppState.currentState !== "background")
	const [snapshot, setSnapshot] = useState(() => ({ readPosition, timestamp: Date.now() }))
	const isVisible = isFocused && isForeground && isAtBottom

	const handleAppStateChange = useEffectEvent((state: AppStateStatus) => {
		if (state === "inactive") return
		if (state === "active" && !isForeground) setSnapshot({ readPosition, timestamp: Date.now() })
		setIsForeground(state === "active")
	})

	useEffect(() => {
		const subscription = AppState.addEventListener("change", handleAppStateChange)
		return () => subscription.remove()
	}, [])

	const markRead = useEffectEvent(() => {
		if (lastSequenceNumber <= readPosition) return
		void enqueue({ kind: "read", conversationId, sequenceNumber: lastSequenceNumber })
	})

	// The user's own messages change none of these values, so sending one costs no read write.
	useEffect(() => {
		if (isVisible) markRead()
	}, [isVisible, unreadCount, readPosition])

	return snapshot
}
