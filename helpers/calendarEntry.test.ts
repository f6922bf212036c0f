import { buildEvent } from "@/test/factories/events"
import { toCalendarEntry } from "./calendarEntry"

test("an all-day entry starts and ends within its own dates", () => {
	const event = buildEvent({ allDayDates: { first: "2027-05-17", last: "2027-05-17" } })

	expect(toCalendarEntry(event)).toMatchObject({
		allDay: true,
		startDate: new Date("2027-05-17T00:00:00"),
		endDate: new Date("2027-05-17T23:59:59.999"),
	})
})
