import type { Reader, Transaction } from "./database"

export interface Reminder {
	eventId: string
	offset: "15m" | "1h" | "1d" | "sameMorning" | "eveningBefore" | "custom"
	/** An ISO 8601 instant. */
	at: string
	/** Null while the reminder is not scheduled with the operating system. */
	localNotificationId: string | null
}

export function listReminders(reader: Reader): Promise<Reminder[]> {
	return reader.query(
		`SELECT event_id AS eventId, "offset", at, local_notification_id AS localNotificationId
		FROM reminders ORDER BY datetime(at)`,
	)
}

export async function storeReminder(transaction: Transaction, reminder: Reminder): Promise<void> {
	await transaction.execute(
		`INSERT OR REPLACE INTO reminders (event_id, "offset", at, local_notification_id)
		VALUES (?, ?, ?, ?)`,
		[reminder.eventId, reminder.offset, reminder.at, reminder.localNotificationId],
	)
	transaction.markChanged("reminders")
}

export async function deleteReminder(transaction: Transaction, eventId: string): Promise<void> {
	await transaction.execute("DELETE FROM reminders WHERE event_id = ?", [eventId])
	transaction.markChanged("reminders")
}
