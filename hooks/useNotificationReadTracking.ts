import { noop } from "es-toolkit"
import { useEffect } from "react"
import { useServices } from "@/contexts/ServicesContext"
import { useSession } from "@/contexts/SessionContext"
import { markTargetRead } from "@/services/notifications/markTargetRead"
import { visibleTargetId } from "@/services/notifications/visibleTargetId"
import { useStore } from "./useStore"

/** Dismisses the notifications about the item on screen, and marks them as read. */
export function useNotificationReadTracking(): void {
	const session = useSession()
	const { notificationScheduler } = useServices()
	const targetId = useStore(visibleTargetId)

	useEffect(() => {
		if (!targetId) return
		notificationScheduler.dismissNotifications(targetId).catch(noop)
		markTargetRead(session, targetId).catch(noop)
		return session.database.changes.subscribe((topics) => {
			if (topics.includes("notification")) markTargetRead(session, targetId).catch(noop)
		})
	}, [session, notificationScheduler, targetId])
}
