import { buildEvent } from "@/test/factories/events"
import { resolveReminderTime } from "./reminders"

const customTime = { offset: "custom", at: "2027-01-15T19:00:00.000Z" } as const

test("a custom time stays when the event is postponed", () => {
	const event = buildEvent({ start: "2027-01-23T10:00:00Z" })

	expect(resolveReminderTime(customTime, event)).toEqual(customTime)
})

test("a custom time becomes 1 hour before when the event now ends before it", () => {
	const event = buildEvent({ start: "2027-01-14T10:00:00Z" })

	expect(resolveReminderTime(customTime, event)).toEqual({
		offset: "1h",
		at: "2027-01-14T09:00:00.000Z",
	})
})

test("a preset becomes the evening before when the event now lasts all day", () => {
	const event = buildEvent({ allDayDates: { first: "2027-03-28", last: "2027-03-28" } })

	expect(resolveReminderTime({ ...customTime, offset: "15m" }, event)).toEqual({
		offset: "eveningBefore",
		at: "2027-03-27T17:00:00.000Z",
	})
})
