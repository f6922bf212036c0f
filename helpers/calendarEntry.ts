import { dayjs } from "@/lib/dayjs"
import type { EventEntity } from "@/types/api"
import type { CalendarEntry } from "@/types/deviceCalendar"
import { getEventStart } from "./eventDates"

export function toCalendarEntry(event: EventEntity): CalendarEntry {
	const { allDayDates } = event
	// The system's form includes the day of an all-day entry's end, so midnight would add a day.
	const end = allDayDates ? dayjs(allDayDates.last).endOf("day") : dayjs(event.end)

	return {
		title: event.title,
		startDate: dayjs(getEventStart(event)).toDate(),
		endDate: end.toDate(),
		allDay: !!allDayDates,
		location: event.place ?? "",
		notes: event.description,
	}
}
