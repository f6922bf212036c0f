import { noop } from "es-toolkit"
import { useEffect } from "react"
import { useServices } from "@/contexts/ServicesContext"
import { useSession } from "@/contexts/SessionContext"
import { openNotificationTarget } from "@/navigation/openNotificationTarget"
import { isNavigatorReady } from "@/navigation/visibleTarget"
import { markTargetRead } from "@/services/notifications/markTargetRead"
import { useStore } from "./useStore"

/** Opens the target of a tapped notification. A tap that starts the app waits for the navigator. */
export function useNotificationTaps(): void {
	const session = useSession()
	const { notificationScheduler } = useServices()
	const isReady = useStore(isNavigatorReady)

	useEffect(() => {
		if (!isReady) return
		return notificationScheduler.onTap((target) => {
			openNotificationTarget(target)
			markTargetRead(session, target.targetId).catch(noop)
		})
	}, [session, notificationScheduler, isReady])
}
