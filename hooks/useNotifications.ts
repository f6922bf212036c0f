import { useMemo } from "react"
import { isKnownKind } from "@/helpers/notifications"
import { listUnreadNotifications } from "@/services/database/notifications"
import type { NotificationEntity } from "@/types/api"
import { useDatabaseQuery } from "./useDatabaseQuery"
import { useEntities } from "./useEntities"
import { usePendingWrites } from "./usePendingWrites"

function useReadMarkOverlay(
	notifications: NotificationEntity[] | undefined,
): NotificationEntity[] | undefined {
	const writes = usePendingWrites("notificationRead")

	return useMemo(() => {
		const readIds = new Set(writes.flatMap((write) => write.ids))
		return notifications
			?.filter(({ kind }) => isKnownKind(kind))
			.map((notification) =>
				readIds.has(notification.id) ? { ...notification, isRead: true } : notification,
			)
			.reverse()
	}, [notifications, writes])
}

/** Returns the notifications, newest first, with queued read marks applied. */
export function useNotifications(): NotificationEntity[] | undefined {
	return useReadMarkOverlay(useEntities("notification"))
}

export function useUnreadNotificationCount(): number | undefined {
	const { data } = useDatabaseQuery(["notification"], ["unread"], listUnreadNotifications)
	return useReadMarkOverlay(data)?.filter(({ isRead }) => !isRead).length
}
