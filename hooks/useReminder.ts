import { useServices } from "@/contexts/ServicesContext"
import { useSession } from "@/contexts/SessionContext"
import type { ReminderTime } from "@/helpers/reminders"
import { showErrorToast } from "@/services/api/errors"
import { deleteReminder, listReminders, storeReminder } from "@/services/database/reminders"
import { reconcileReminders } from "@/services/reminders/reconcileReminders"
import { useDatabaseQuery } from "./useDatabaseQuery"

/** The reminder is undefined while reading, and null if there is none. Setting null deletes it. */
export function useReminder(
	eventId: string,
): [ReminderTime | null | undefined, (time: ReminderTime | null) => void] {
	const { database } = useSession()
	const { notificationScheduler } = useServices()
	const { data: reminders } = useDatabaseQuery(["reminders"], ["reminders"], listReminders)

	function setReminder(time: ReminderTime | null) {
		database
			.write((transaction) =>
				time
					? storeReminder(transaction, { ...time, eventId, localNotificationId: null })
					: deleteReminder(transaction, eventId),
			)
			.then(() => reconcileReminders(database, notificationScheduler))
			.catch(showErrorToast)
	}

	return [
		reminders && (reminders.find((reminder) => reminder.eventId === eventId) ?? null),
		setReminder,
	]
}
