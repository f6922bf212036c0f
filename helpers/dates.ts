import type { Dayjs } from "dayjs"
import { upperFirst } from "es-toolkit"
import { dayjs } from "@/lib/dayjs"
import { i18n } from "@/lib/i18n"
import { needsSystemFont } from "@/lib/languages"

export type DateInput = string | number | Date | Dayjs

type DateFormat = "dayMonth" | "shortDayMonth" | "shortDate" | "longDate"

/** Includes the year only for a date outside the current year. */
function formatDate(date: DateInput, format: DateFormat): string {
	const isCurrentYear = dayjs().isSame(date, "year")
	return dayjs(date).format(
		i18n.t(isCurrentYear ? `dates.formats.${format}` : `dates.formats.${format}WithYear`),
	)
}

function appendTime(day: string, date: DateInput): string {
	return i18n.t("dates.dayAtTime", { day, time: formatTime(date) })
}

function getRelativeDayName(date: DateInput): string | undefined {
	const dayCount = countDaysFromToday(date)
	if (dayCount === -1) return i18n.t("dates.yesterday")
	if (dayCount === 0) return i18n.t("dates.today")
	if (dayCount === 1) return i18n.t("dates.tomorrow")
	return undefined
}

/** Counts calendar days: 1 for tomorrow, -1 for yesterday. */
export function countDaysFromToday(date: DateInput): number {
	return dayjs(date).startOf("day").diff(dayjs().startOf("day"), "day")
}

/** "2019-08-27", in the phone's time zone. */
export function formatIsoDate(date: DateInput): string {
	return dayjs(date).format("YYYY-MM-DD")
}

/** "11.00" */
export function formatTime(date: DateInput): string {
	return dayjs(date).format(i18n.t("dates.formats.time"))
}

/** "29. januar" */
export function formatDayMonth(date: DateInput): string {
	return formatDate(date, "dayMonth")
}

/** "jan", for a DateTile. */
export function formatMonthAbbreviation(date: DateInput): string {
	const month = dayjs(date).format("MMM")
	// Only Latin and Cyrillic words stay readable when truncated, and Vietnamese numbers its months.
	return needsSystemFont(i18n.language) || i18n.language === "vi" ? month : month.slice(0, 3)
}

/** "lør. 16. jan." */
export function formatShortDate(date: DateInput): string {
	return formatDate(date, "shortDate")
}

/** "I går", "I dag", "I morgen" or "Lørdag 16. januar" */
export function formatDay(date: DateInput): string {
	return getRelativeDayName(date) ?? upperFirst(formatDate(date, "longDate"))
}

/** "I dag kl. 18.00" or "Onsdag kl. 18.00", for use beside a DateTile. */
export function formatWeekdayTime(date: DateInput): string {
	return appendTime(getRelativeDayName(date) ?? upperFirst(dayjs(date).format("dddd")), date)
}

/** "Lørdag 16. januar kl. 11.00" */
export function formatDateTime(date: DateInput): string {
	return upperFirst(appendTime(formatDate(date, "longDate"), date))
}

/** "lør. 16. jan. kl. 11.00" */
export function formatShortDateTime(date: DateInput): string {
	return appendTime(formatShortDate(date), date)
}

/** "Lørdag 16. januar kl. 11.00–14.00", with the end's date too when it is another day. */
export function formatDateTimeRange(start: DateInput, end: DateInput): string {
	return dayjs(start).isSame(end, "day")
		? `${formatDateTime(start)}–${formatTime(end)}`
		: `${formatDateTime(start)} – ${appendTime(formatDate(end, "longDate"), end)}`
}

/** "Akkurat nå", "For 2 timer siden", "I går" or "3. januar", for a time in the past. */
export function formatRelativeTime(date: DateInput): string {
	const minuteCount = dayjs().diff(date, "minute")
	// A server timestamp is in the future when the phone's clock is behind.
	if (minuteCount < 1) return i18n.t("dates.justNow")
	if (countDaysFromToday(date) !== 0) return getRelativeDayName(date) ?? formatDayMonth(date)
	if (minuteCount < 60) return i18n.t("dates.minutesAgo", { count: minuteCount })
	return i18n.t("dates.hoursAgo", { count: dayjs().diff(date, "hour") })
}

/** "07.31", "I går", "fredag" or "4. jan.", for a time in the past. */
export function formatListTimestamp(date: DateInput): string {
	const ageInDays = -countDaysFromToday(date)
	if (ageInDays <= 0) return formatTime(date)
	if (ageInDays < 7) return getRelativeDayName(date) ?? dayjs(date).format("dddd")
	return formatDate(date, "shortDayMonth")
}
