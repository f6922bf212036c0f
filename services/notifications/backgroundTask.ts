import { sortBy } from "es-toolkit"
import { BackgroundTaskResult } from "expo-background-task"
import { defineTask } from "expo-task-manager"
import { unwrap } from "@/services/api/unwrap"
import { reconcileReminders } from "@/services/reminders/reconcileReminders"
import { loadProfileLanguage } from "@/services/session/profileLanguage"
import type { Session } from "@/services/session/session"
import { getSessionManager } from "@/services/session/sessionManager"
import type { NotificationScheduler } from "@/types/notifications"
import type { AppServices } from "@/types/services"
import { deliverNotification, listShownIds } from "./deliverNotification"
import { getDeviceId } from "./deviceId"
import { BACKGROUND_TASK_NAME, createServerPushGateway } from "./serverPushGateway"

async function fetchNotifications(
	session: Session,
	scheduler: NotificationScheduler,
): Promise<void> {
	const { api, database } = session
	// A stored token could be from an earlier sign-in, and its 401 would end this one.
	const token = await createServerPushGateway(session).register(await getDeviceId(database))
	const shownIds = await database.read(listShownIds)
	const { notifications } = await unwrap(api.POST("/push/fetch", { body: { token, shownIds } }))
	for (const notification of sortBy(notifications, ["createdAt"])) {
		await deliverNotification(session, scheduler, notification)
	}
}

async function runBackgroundSync(services: AppServices): Promise<BackgroundTaskResult> {
	const manager = getSessionManager(services)
	await manager.restoreSession()
	const session = manager.session.getValue()
	if (!session) return BackgroundTaskResult.Success

	await session.queue.flush()
	await session.sync.syncNow()
	if (session.sync.error.getValue()) return BackgroundTaskResult.Failed

	// No component is mounted to apply the language when the system starts the app for this task.
	await loadProfileLanguage(session.database, session.userId)

	await reconcileReminders(session.database, services.notificationScheduler)
	await fetchNotifications(session, services.notificationScheduler)
	return BackgroundTaskResult.Success
}

/** Must be called at the entry file's module scope. */
export function defineBackgroundTask(services: AppServices): void {
	defineTask(BACKGROUND_TASK_NAME, () =>
		runBackgroundSync(services).catch(() => BackgroundTaskResult.Failed),
	)
}
