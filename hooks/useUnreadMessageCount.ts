import { sumBy } from "es-toolkit"
import { useEntities } from "./useEntities"
import { useReadStates } from "./useReadStates"

/** Returns the number of unread messages outside muted and read-only conversations. */
export function useUnreadMessageCount(): number {
	const conversations = useEntities("conversation") ?? []
	const readStates = useReadStates()

	return sumBy(
		conversations.filter(({ isMuted, isReadOnly }) => !isMuted && !isReadOnly),
		({ id }) => readStates?.[id]?.unreadCount ?? 0,
	)
}
