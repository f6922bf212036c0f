import { range, shuffle } from "es-toolkit"
import { getPresetTime, type ReminderTime } from "@/helpers/reminders"
import { dayjs } from "@/lib/dayjs"
import { listReminders, storeReminder } from "@/services/database/reminders"
import { buildEvent } from "@/test/factories/events"
import { buildProfile } from "@/test/factories/people"
import {
	expoNotifications,
	scheduledRequests,
	shownRequests,
} from "@/test/support/expoNotifications"
import { buildErrorResponse, mockRoute, publishChanges } from "@/test/support/mockApi"
import { TestDevice } from "@/test/support/session"
import type { EventEntity } from "@/types/api"
import { reconcileReminders } from "./reconcileReminders"

const event = buildEvent()
let device: TestDevice

function runReconciliation(options?: { rescheduleAll: boolean }) {
	return reconcileReminders(device.session.database, device.services.notificationScheduler, options)
}

async function syncAndReconcile() {
	await device.session.sync.syncNow()
	await runReconciliation()
}

async function setReminders(events: EventEntity[], time?: ReminderTime) {
	device = new TestDevice()
	const { database } = await device.signIn({ entities: events })
	for (const event of events) {
		const reminder = {
			...(time ?? getPresetTime("1h", event)),
			eventId: event.id,
			localNotificationId: null,
		}
		await database.write((transaction) => storeReminder(transaction, reminder))
		await runReconciliation()
	}
}

async function moveEvent(start: dayjs.Dayjs) {
	publishChanges([buildEvent({ id: event.id, start: start.toISOString() })])
	await syncAndReconcile()
}

async function expireSession() {
	mockRoute("get", "/me", () => buildErrorResponse(401, "unauthorized"))
	await device.session.api.GET("/me")
}

function listTriggers() {
	return [...scheduledRequests.values()].map(({ trigger }) => trigger)
}

function getScheduledEventIds() {
	return new Set([...scheduledRequests.values()].map(({ content }) => content.data?.targetId))
}

function setCurrentTime(now: Date) {
	jest.useFakeTimers({
		now,
		doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "setTimeout", "clearTimeout"],
	})
}

afterEach(() => jest.useRealTimers())

test("1 day before keeps the time of day across a daylight saving change", async () => {
	setCurrentTime(new Date("2027-03-01"))
	const springEvent = buildEvent({ start: "2027-03-28T12:00:00+02:00" })

	await setReminders([springEvent], getPresetTime("1d", springEvent))

	expect(listTriggers()).toEqual([
		{ type: "date", date: new Date("2027-03-27T12:00:00+01:00"), channelId: "reminders" },
	])
})

describe("with 70 reminders set in random order", () => {
	const events = range(1, 71).map((dayCount) =>
		buildEvent({ start: dayjs().add(dayCount, "day").toISOString() }),
	)
	const eventIds = events.map(({ id }) => id)

	beforeEach(() => setReminders(shuffle(events)))

	test("schedules the soonest 60", () => {
		expect(getScheduledEventIds()).toEqual(new Set(eventIds.slice(0, 60)))
	})

	test("schedules the next ones when the first have passed", async () => {
		setCurrentTime(dayjs().add(60, "hour").toDate())

		await runReconciliation()

		expect(getScheduledEventIds()).toEqual(new Set(eventIds.slice(2, 62)))
	})
})

describe("with a reminder 1 hour before", () => {
	beforeEach(() => setReminders([event]))

	test("follows a moved event", async () => {
		const start = dayjs(event.start).add(3, "hour")

		await moveEvent(start)

		expect(listTriggers()).toMatchObject([{ date: start.subtract(1, "hour").toDate() }])
	})

	test("follows a renamed event", async () => {
		publishChanges([{ ...event, title: "Skidag" }])

		await syncAndReconcile()

		expect([...scheduledRequests.values()]).toMatchObject([{ content: { title: "Skidag" } }])
	})

	test("fires at once when the event is moved to less than an hour from now", async () => {
		await moveEvent(dayjs().add(30, "minute"))

		expect([shownRequests.size, scheduledRequests.size]).toEqual([1, 0])
	})

	test("leaves a late alarm scheduled", async () => {
		setCurrentTime(dayjs(event.start).subtract(50, "minute").toDate())

		await runReconciliation({ rescheduleAll: true })

		expect([shownRequests.size, scheduledRequests.size]).toEqual([0, 1])
	})

	test.each([
		["its event is cancelled", { isCancelled: true }],
		["the family leaves the event's class", { isReadOnly: true }],
	])("is cancelled when %s", async (_, changes) => {
		publishChanges([{ ...event, ...changes }])

		await syncAndReconcile()

		expect(listTriggers()).toEqual([])
	})

	test("is cancelled and deleted with its event", async () => {
		publishChanges([], [{ type: "event", id: event.id }])

		await syncAndReconcile()

		expect(listTriggers()).toEqual([])
		expect(await device.session.database.read(listReminders)).toEqual([])
	})

	test.each([
		[false, 1],
		[true, 2],
	])(
		"a second run with rescheduleAll=%s makes it %i calls",
		async (rescheduleAll, expectedCount) => {
			await runReconciliation({ rescheduleAll })

			expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(expectedCount)
		},
	)

	test("is cancelled at sign-out", async () => {
		await device.manager.signOut()

		expect(listTriggers()).toEqual([])
	})

	test("is not scheduled for the next user after a 401", async () => {
		await expireSession()

		await device.signIn({ profile: buildProfile({ id: "other-user" }), entities: [event] })

		expect(listTriggers()).toEqual([])
	})

	test("survives a 401 until the same user has a snapshot again", async () => {
		await expireSession()
		await device.manager.signIn({ token: "new-token", profile: buildProfile() })
		await runReconciliation()

		await syncAndReconcile()

		expect(getScheduledEventIds()).toEqual(new Set([event.id]))
	})
})
