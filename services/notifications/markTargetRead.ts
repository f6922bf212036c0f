import { listUnreadNotifications } from "@/services/database/notifications"
import type { Session } from "@/services/session/session"

/** Queues ids rather than `targetId`, so that a late write leaves newer notifications unread. */
export async function markTargetRead(
	{ database, queue }: Session,
	targetId: string,
): Promise<void> {
	const notifications = await database.read(listUnreadNotifications)
	const ids = notifications
		.filter((notification) => notification.targetId === targetId)
		.map(({ id }) => id)
	if (ids.length > 0) await queue.enqueueWrite({ kind: "notificationRead", ids })
}
