import { useMemo } from "react"
import { isKnownKind } from "@/helpers/notifications"
import type { NotificationEntity } from "@/types/api"
import { useEntities } from "./useEntities"
import { usePendingWrites } from "./usePendingWrites"

/** Returns the notifications, newest first, with queued read marks applied. */
export function useNotifications(): NotificationEntity[] | undefined {
	const notifications = useEntities("notification")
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
