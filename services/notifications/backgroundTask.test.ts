import { BackgroundTaskResult } from "expo-background-task"
import { defineTask } from "expo-task-manager"
import { getPresetTime } from "@/helpers/reminders"
import { setLanguage } from "@/lib/i18n"
import { insertWrite } from "@/services/database/pendingWrites"
import { storeReminder } from "@/services/database/reminders"
import { buildEvent } from "@/test/factories/events"
import { buildNotification } from "@/test/factories/notifications"
import { buildProfile } from "@/test/factories/people"
import {
	expoNotifications,
	listShownTexts,
	scheduledRequests,
} from "@/test/support/expoNotifications"
import { mockRoute, publishChanges, setApiReachable } from "@/test/support/mockApi"
import { TestDevice } from "@/test/support/session"
import { defineBackgroundTask } from "./backgroundTask"

const notification = buildNotification()
let device: TestDevice

function mockFetch() {
	return mockRoute("post", "/push/fetch", () => ({ notifications: [notification] }))
}

async function runTask() {
	await device.restartApp()
	defineBackgroundTask(device.services)
	const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!
	return executeTask({ data: null, error: null, executionInfo: { eventId: "1", taskName } })
}

beforeEach(async () => {
	device = new TestDevice()
	await device.signIn()
	mockFetch()
})

afterEach(() => setLanguage("nb"))

test("shows what it fetches in the profile's language", async () => {
	publishChanges([buildProfile({ locale: "en" })])

	expect(await runTask()).toBe(BackgroundTaskResult.Success)
	expect(listShownTexts()).toEqual(["Kari Hansen invites you: Akedag"])
})

test("acknowledges a shown notification and does not show it again", async () => {
	const requests = mockFetch()

	await runTask()
	await runTask()

	expect(requests.at(-1)?.body).toEqual({ token: "push-token", shownIds: [notification.id] })
	expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1)
})

test("sends queued writes", async () => {
	const requests = mockRoute("post", "/notifications/read", () => ({ notifications: [] }))
	await device.session.database.write((transaction) =>
		insertWrite(transaction, { kind: "notificationRead", ids: ["1"] }),
	)

	await runTask()

	expect(requests).toMatchObject([{ body: { ids: ["1"] } }])
})

test("reconciles reminders with the synced events", async () => {
	const event = buildEvent({ title: "Skidag" })
	const reminder = { ...getPresetTime("1h", event), eventId: event.id, localNotificationId: null }
	await device.session.database.write((transaction) => storeReminder(transaction, reminder))
	publishChanges([event])

	await runTask()

	expect([...scheduledRequests.values()]).toMatchObject([{ content: { title: "Skidag" } }])
})

test("fails without a connection", async () => {
	setApiReachable(false)

	expect(await runTask()).toBe(BackgroundTaskResult.Failed)
})

test("fetches nothing after sign-out", async () => {
	const requests = mockFetch()
	await device.manager.signOut()

	await runTask()

	expect(requests).toEqual([])
})

test("shows nothing when the user signs out during the fetch", async () => {
	mockRoute("post", "/push/fetch", async () => {
		await device.manager.signOut()
		return { notifications: [notification] }
	})

	await runTask()

	expect(listShownTexts()).toEqual([])
})
