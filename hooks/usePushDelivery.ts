import { noop } from "es-toolkit"
import { useEffect } from "react"
import { useServices } from "@/contexts/ServicesContext"
import { useSession } from "@/contexts/SessionContext"
import { deliverNotification } from "@/services/notifications/deliverNotification"
import { getDeviceId } from "@/services/notifications/deviceId"

/** Shows what the push gateway receives, and registers after each sync until that succeeds. */
export function usePushDelivery(): void {
	const session = useSession()
	const { createPushGateway, notificationScheduler } = useServices()

	useEffect(() => {
		const gateway = createPushGateway(session)
		const unsubscribeFromGateway = gateway.onReceive((notification) => {
			// One that fails is not recorded as shown, so the background task fetches it again.
			deliverNotification(session, notificationScheduler, notification).catch(noop)
		})
		const unsubscribeFromSync = session.sync.completions.subscribe(() => {
			getDeviceId(session.database).then(gateway.register).then(unsubscribeFromSync, noop)
		})
		return () => {
			unsubscribeFromGateway()
			unsubscribeFromSync()
		}
	}, [session, createPushGateway, notificationScheduler])
}
