import { Platform } from "react-native"
import {
	expoNotifications,
	resetNotifications,
	revokePermission,
	tapNotification,
} from "@/test/support/expoNotifications"
import type { LocalNotification } from "@/types/notifications"
import { notificationScheduler } from "./notificationScheduler"

const target = { kind: "reminder", targetId: "event-id" } as const
const notification: LocalNotification = {
	...target,
	id: "reminder:event-id",
	channel: "reminders",
	title: "Akedag",
	body: "Solbakkjordet",
}

beforeEach(resetNotifications)

test("schedules with a date trigger on the notification's channel", async () => {
	const date = new Date("2027-03-27T11:00:00Z")

	await notificationScheduler.scheduleNotification(notification, date)

	expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
		identifier: "reminder:event-id",
		content: { title: "Akedag", body: "Solbakkjordet", sound: true, data: target },
		trigger: { type: "date", date, channelId: "reminders" },
	})
})

test("creates a channel per type before asking for permission, on Android only", async () => {
	let channelIds: string[] | undefined
	expoNotifications.requestPermissionsAsync.mockImplementationOnce(async () => {
		channelIds = expoNotifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)
		return { granted: true, canAskAgain: true }
	})

	await notificationScheduler.requestPermission()

	expect(channelIds).toEqual(
		Platform.select({
			ios: [],
			android: [
				"reminders",
				"messages",
				"announcements",
				"events",
				"comments",
				"placements",
				"family",
				"council",
			],
		}),
	)
})

test.each([
	[true, "requestable"],
	[false, "denied"],
])("reports a missing permission with canAskAgain=%s as %s", async (canAskAgain, expected) => {
	revokePermission({ canAskAgain })

	expect(await notificationScheduler.getPermission()).toBe(expected)
})

test("reports the tap that started the app once", () => {
	const listener = jest.fn()
	tapNotification(target)

	notificationScheduler.onTap(listener)()
	notificationScheduler.onTap(listener)()

	expect(listener.mock.calls).toEqual([[target]])
})
