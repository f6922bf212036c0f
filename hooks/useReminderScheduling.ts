import { noop } from "es-toolkit"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AppState } from "react-native"
import { useServices } from "@/contexts/ServicesContext"
import { useSession } from "@/contexts/SessionContext"
import { reconcileReminders } from "@/services/reminders/reconcileReminders"
import { useNotificationPermission } from "./useNotificationPermission"

/** Reconciles reminders whenever an input changes. The next sync repeats a run that failed. */
export function useReminderScheduling(): void {
	const { database, sync } = useSession()
	const { notificationScheduler } = useServices()
	const { permission } = useNotificationPermission()
	const { language } = useTranslation().i18n

	useEffect(() => {
		if (!permission) return

		function runReconciliation(options?: { rescheduleAll: boolean }) {
			reconcileReminders(database, notificationScheduler, options).catch(noop)
		}

		// Android still lists alarms that a force stop removed, or that predate the exact-alarm setting.
		runReconciliation({ rescheduleAll: true })
		const appStateSubscription = AppState.addEventListener("change", (state) => {
			if (state === "active") runReconciliation({ rescheduleAll: true })
		})
		const unsubscribeFromSync = sync.completions.subscribe(() => runReconciliation())
		const unsubscribeFromChanges = database.changes.subscribe((topics) => {
			if (topics.includes("event")) runReconciliation()
		})
		return () => {
			appStateSubscription.remove()
			unsubscribeFromSync()
			unsubscribeFromChanges()
		}
	}, [database, sync, notificationScheduler, permission, language])
}
