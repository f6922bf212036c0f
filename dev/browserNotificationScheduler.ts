import { Emitter } from "@/helpers/observable"
import type {
	LocalNotification,
	NotificationPermission,
	NotificationScheduler,
	NotificationTarget,
} from "@/types/notifications"

const PERMISSION_KEY = "notificationPermission"
// setTimeout fires at once for a longer delay, which is about 25 days.
const MAX_DELAY_MS = 2 ** 31 - 1

const scheduledEntries = new Map<string, { notification: LocalNotification; timerId: number }>()
const shownNotifications = new Map<string, LocalNotification>()
const taps = new Emitter<NotificationTarget>()

export function listShownNotifications(): LocalNotification[] {
	return [...shownNotifications.values()]
}

export function tapNotification(id: string): void {
	const notification = shownNotifications.get(id)
	shownNotifications.delete(id)
	if (notification) taps.emit(notification)
}

async function getPermission(): Promise<NotificationPermission> {
	const permission = localStorage.getItem(PERMISSION_KEY)
	return permission === "denied" || permission === "requestable" ? permission : "granted"
}

async function showNotification(notification: LocalNotification): Promise<void> {
	const { id, title, body } = notification
	shownNotifications.set(id, notification)
	void Notification.requestPermission().then((browserPermission) => {
		if (browserPermission !== "granted") return
		new Notification(title, { body, tag: id }).onclick = () => tapNotification(id)
	})
}

async function cancelNotification(id: string): Promise<void> {
	window.clearTimeout(scheduledEntries.get(id)?.timerId)
	scheduledEntries.delete(id)
}

/** Schedules with timers, and shows desktop notifications if the browser allows them. */
export const browserNotificationScheduler: NotificationScheduler = {
	getPermission,
	async requestPermission() {
		if ((await getPermission()) === "requestable") localStorage.removeItem(PERMISSION_KEY)
		return getPermission()
	},
	showNotification,
	async scheduleNotification(notification, date) {
		await cancelNotification(notification.id)
		const delayMs = Math.min(date.getTime() - Date.now(), MAX_DELAY_MS)
		const timerId = window.setTimeout(() => {
			scheduledEntries.delete(notification.id)
			void showNotification(notification)
		}, delayMs)
		scheduledEntries.set(notification.id, { notification, timerId })
	},
	listScheduledNotifications: async () =>
		[...scheduledEntries.values()].map(({ notification }) => notification),
	cancelNotification,
	async dismissNotifications(targetId) {
		for (const notification of shownNotifications.values()) {
			if (notification.targetId === targetId) shownNotifications.delete(notification.id)
		}
	},
	async clearNotifications() {
		await Promise.all([...scheduledEntries.keys()].map(cancelNotification))
		shownNotifications.clear()
	},
	onTap: taps.subscribe,
	openExactAlarmSettings: null,
}
