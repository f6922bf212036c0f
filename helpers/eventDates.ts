import { upperFirst } from "es-toolkit"
import { dayjs } from "@/lib/dayjs"
import { i18n } from "@/lib/i18n"
import type { DateRange, EventEntity, Shift } from "@/types/api"
import {
	countDaysFromToday,
	formatDateTime,
	formatDateTimeRange,
	formatDayMonth,
	formatShortDate,
	formatTime,
	formatWeekdayTime,
} from "./dates"

/** An all-day event starts at local midnight, so that it has its Oslo date in every time zone. */
export function getEventStart(event: EventEntity): string {
	return event.allDayDates?.first ?? event.start
}

function formatDateRange({ first, last }: DateRange): string {
	const day = upperFirst(formatShortDate(first))
	return first === last
		? i18n.t("events.detail.allDay", { day })
		: `${day} – ${formatShortDate(last)}`
}

/** "Lørdag kl. 11.00" or "Man. 17. mai, hele dagen", for use beside a DateTile. */
export function formatEventWeekday({ allDayDates, start }: EventEntity): string {
	return allDayDates ? formatDateRange(allDayDates) : formatWeekdayTime(start)
}

/** "Lørdag 16. januar kl. 11.00" or "Man. 17. mai, hele dagen" */
export function formatEventStart({ allDayDates, start }: EventEntity): string {
	return allDayDates ? formatDateRange(allDayDates) : formatDateTime(start)
}

/** "Lørdag 16. januar kl. 11.00–14.00" or "Man. 17. mai, hele dagen" */
export function formatEventRange({ allDayDates, start, end }: EventEntity): string {
	return allDayDates ? formatDateRange(allDayDates) : formatDateTimeRange(start, end)
}

/** "17.30–18.30", with the date unless the shift is on the event's only day. */
export function formatShift({ start, end }: Shift, event: EventEntity): string {
	const eventDays = [getEventStart(event), event.allDayDates?.last ?? event.end]
	return [...eventDays, end].every((date) => dayjs(start).isSame(date, "day"))
		? `${formatTime(start)}–${formatTime(end)}`
		: formatDateTimeRange(start, end)
}

export function isDeadlinePassed(deadline: string): boolean {
	return countDaysFromToday(deadline) < 0
}

/** "Svar i dag", "Svar innen torsdag", "Svar innen 29. januar" or "Svarfristen er ute" */
export function formatDeadline(deadline: string): string {
	if (isDeadlinePassed(deadline)) return i18n.t("events.deadline.passed")
	const dayCount = countDaysFromToday(deadline)
	if (dayCount === 0) return i18n.t("events.deadline.today")
	const day = dayCount < 7 ? dayjs(deadline).format("dddd") : formatDayMonth(deadline)
	return i18n.t("events.deadline.day", { day })
}
