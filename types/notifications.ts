import type { NotificationEntity, NotificationKind, NotificationPreferences } from "./api"

/** A group of kinds that share a toggle and an Android channel. */
export type NotificationCategory = Exclude<
	keyof NotificationPreferences,
	"eventEmail" | "dailyDigest"
>

export type NotificationChannel = NotificationCategory | "reminders"

/** "denied" can be changed only in the phone's settings. */
export type NotificationPermission = "granted" | "requestable" | "denied"

export interface NotificationTarget {
	kind: NotificationKind | "reminder"
	targetId: string
}

export interface LocalNotification extends NotificationTarget {
	/** A notification replaces a shown or scheduled one with the same id. */
	id: string
	channel: NotificationChannel
	title: string
	body: string
}

export type ScheduledNotification = Pick<LocalNotification, "id" | "title" | "body">

export interface NotificationScheduler {
	getPermission: () => Promise<NotificationPermission>
	requestPermission: () => Promise<NotificationPermission>
	showNotification: (notification: LocalNotification) => Promise<void>
	scheduleNotification: (notification: LocalNotification, date: Date) => Promise<void>
	listScheduledNotifications: () => Promise<ScheduledNotification[]>
	cancelNotification: (id: string) => Promise<void>
	/** Removes the shown notifications about `targetId`. */
	dismissNotifications: (targetId: string) => Promise<void>
	/** Removes every scheduled and shown notification, and any unhandled tap. */
	clearNotifications: () => Promise<void>
	/** Also reports the tap that started the app. Returns a function that unsubscribes. */
	onTap: (listener: (target: NotificationTarget) => void) => () => void
	/** Null where the operating system has no such setting. */
	openExactAlarmSettings: (() => Promise<unknown>) | null
}

export interface PushGateway {
	/** Returns the device's push token. */
	register: (deviceId: string) => Promise<string>
	/** Returns a function that unsubscribes. */
	onReceive: (callback: (notification: NotificationEntity) => void) => () => void
}
