import { partition, sortBy } from "es-toolkit"
import { formatEventStart } from "@/helpers/eventDates"
import { canAttend } from "@/helpers/events"
import { resolveReminderTime } from "@/helpers/reminders"
import type { Database, Transaction } from "@/services/database/database"
import { getEntity } from "@/services/database/entities"
import {
	deleteReminder,
	listReminders,
	storeReminder,
	type Reminder,
} from "@/services/database/reminders"
import { getSyncState } from "@/services/database/syncState"
import type { EventEntity } from "@/types/api"
import type {
	LocalNotification,
	NotificationScheduler,
	ScheduledNotification,
} from "@/types/notifications"

// iOS keeps 64 pending notifications and silently drops the rest.
const MAX_SCHEDULED_COUNT = 60
// iOS rounds a trigger down to the second, and rejects one that is not in the future.
const MIN_DELAY_MS = 2000

interface ReminderEntry {
	reminder: Reminder
	notification: LocalNotification
}

function buildNotification(event: EventEntity): LocalNotification {
	return {
		id: `reminder:${event.id}`,
		channel: "reminders",
		kind: "reminder",
		targetId: event.id,
		title: event.title,
		body: [formatEventStart(event), event.place].filter(Boolean).join(" · "),
	}
}

/** Applies the stored events to their reminders. Returns those that remain, soonest first. */
async function updateReminders(transaction: Transaction): Promise<ReminderEntry[]> {
	const entries: ReminderEntry[] = []
	for (let reminder of await listReminders(transaction)) {
		const event = await getEntity(transaction, "event", reminder.eventId)
		if (!event || !canAttend(event)) {
			await deleteReminder(transaction, reminder.eventId)
			continue
		}
		const time = resolveReminderTime(reminder, event)
		if (time.at !== reminder.at) {
			reminder = { ...reminder, ...time, localNotificationId: null }
			await storeReminder(transaction, reminder)
		}
		entries.push({ reminder, notification: buildNotification(event) })
	}
	return sortBy(entries, [({ reminder }) => Date.parse(reminder.at)])
}

async function storeNotificationId(
	transaction: Transaction,
	reminder: Reminder,
	localNotificationId: string | null,
): Promise<void> {
	if (reminder.localNotificationId === localNotificationId) return
	await storeReminder(transaction, { ...reminder, localNotificationId })
}

function includesNotification(
	scheduledNotifications: ScheduledNotification[],
	{ id, title, body }: LocalNotification,
): boolean {
	return scheduledNotifications.some(
		(other) => other.id === id && other.title === title && other.body === body,
	)
}

/**
 * Makes the scheduled notifications match the stored reminders and events. It is one transaction,
 * so it cannot overlap another call or the cleanup that follows closing the database.
 * `rescheduleAll` also renews the notifications that the operating system already lists.
 */
export function reconcileReminders(
	database: Database,
	scheduler: NotificationScheduler,
	{ rescheduleAll = false } = {},
): Promise<void> {
	return database.write(async (transaction) => {
		// Before the first snapshot, a missing event is not a deleted one.
		if (!(await getSyncState(transaction)).hasSnapshot) return

		const [dueEntries, futureEntries] = partition(
			await updateReminders(transaction),
			({ reminder }) => Date.parse(reminder.at) < Date.now() + MIN_DELAY_MS,
		)
		const soonestEntries = futureEntries.slice(0, MAX_SCHEDULED_COUNT)
		for (const { reminder } of futureEntries.slice(MAX_SCHEDULED_COUNT)) {
			await storeNotificationId(transaction, reminder, null)
		}

		// A due reminder is not cancelled, because an inexact Android alarm can be an hour late.
		const activeIds = [...dueEntries, ...soonestEntries].map(({ notification }) => notification.id)
		const scheduledNotifications = await scheduler.listScheduledNotifications()
		for (const { id } of scheduledNotifications) {
			if (!activeIds.includes(id)) await scheduler.cancelNotification(id)
		}
		if (activeIds.length === 0 || (await scheduler.getPermission()) !== "granted") return

		for (const { reminder, notification } of dueEntries) {
			if (reminder.localNotificationId) continue
			await scheduler.cancelNotification(notification.id)
			await scheduler.showNotification(notification)
			await storeNotificationId(transaction, reminder, notification.id)
		}
		for (const { reminder, notification } of soonestEntries) {
			const isCurrent =
				!!reminder.localNotificationId && includesNotification(scheduledNotifications, notification)
			if (isCurrent && !rescheduleAll) continue
			await scheduler.scheduleNotification(notification, new Date(reminder.at))
			await storeNotificationId(transaction, reminder, notification.id)
		}
	})
}
