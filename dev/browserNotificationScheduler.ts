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

const scheduled = new Map<string, { notification: LocalNotification; timerId: number }>()
const shown = new Map<string, LocalNotification>()
const taps = new Emitter<NotificationTarget>()

export function listShownNotifications(): LocalNotification[] {
	return [...shown.values()]
}

export function tapNotification(id: string): void {
	const notification = shown.get(id)
	shown.delete(id)
	if (notification) taps.emit(notification)
}

async function getPermission(): Promise<NotificationPermission> {
	const permission = localStorage.getItem(PERMISSION_KEY)
	return permission === "denied" || permission === "requestable" ? permission : "granted"
}

async function showNotification(notification: LocalNotification): Promise<void> {
	const { id, title, body } = notification
	shown.set(id, notification)
	void Notification.requestPermission().then((browserPermission) => {
		if (browserPermission !== "granted") return
		new Notification(title, { body, tag: id }).onclick = () => tapNotification(id)
	})
}

async function cancelNotification(id: string): Promise<void> {
	window.clearTimeout(scheduled.get(id)?.timerId)
	scheduled.delete(id)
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
			scheduled.delete(notification.id)
			void showNotification(notification)
		}, delayMs)
		scheduled.set(notification.id, { notification, timerId })
	},
	listScheduledNotifications: async () =>
		[...scheduled.values()].map(({ notification }) => notification),
	cancelNotification,
	async dismissNotifications(targetId) {
		for (const notification of shown.values()) {
			if (notification.targetId === targetId) shown.delete(notification.id)
		}
	},
	async clearNotifications() {
		await Promise.all([...scheduled.keys()].map(cancelNotification))
		shown.clear()
	},
	onTap: taps.subscribe,
	openExactAlarmSettings: null,
}
