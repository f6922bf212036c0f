import type { Dayjs } from "dayjs"
import { sortBy } from "es-toolkit"
import { dayjs } from "@/lib/dayjs"
import { i18n } from "@/lib/i18n"
import type { Birthday, ChildEntity } from "@/types/api"
import { countDaysFromToday } from "./dates"

const MAX_UPCOMING_DAY_COUNT = 7
const LEAP_YEAR = 2020

/** Returns 28 February for 29 February outside a leap year. */
function getDateInYear({ day, month }: Birthday, year: number): Dayjs {
	const monthStart = dayjs(new Date(year, month - 1))
	return monthStart.date(Math.min(day, monthStart.daysInMonth()))
}

/** Returns 0 on the birthday itself. */
export function countDaysUntilBirthday(birthday: Birthday): number {
	const year = dayjs().year()
	const dayCount = countDaysFromToday(getDateInYear(birthday, year))
	return dayCount >= 0 ? dayCount : countDaysFromToday(getDateInYear(birthday, year + 1))
}

export function isBirthdayUpcoming(birthday: Birthday): boolean {
	return countDaysUntilBirthday(birthday) <= MAX_UPCOMING_DAY_COUNT
}

export function sortByNextBirthday(children: ChildEntity[]): ChildEntity[] {
	return sortBy(children, [({ birthday }) => countDaysUntilBirthday(birthday)])
}

/** "29. februar" */
export function formatBirthday(birthday: Birthday): string {
	return getDateInYear(birthday, LEAP_YEAR).format(i18n.t("dates.formats.dayMonth"))
}

/** "I dag", "I morgen" or "Om 4 dager" */
export function formatBirthdayCountdown(birthday: Birthday): string {
	const count = countDaysUntilBirthday(birthday)
	if (count === 0) return i18n.t("dates.today")
	if (count === 1) return i18n.t("dates.tomorrow")
	return i18n.t("birthdays.countdown", { count })
}

/** "Áilu har bursdag på torsdag", for an upcoming birthday. */
export function formatBirthdayHeadline(names: string, birthday: Birthday): string {
	const dayCount = countDaysUntilBirthday(birthday)
	if (dayCount === 0) return i18n.t("birthdays.today", { names })
	if (dayCount === 1) return i18n.t("birthdays.tomorrow", { names })
	if (dayCount === MAX_UPCOMING_DAY_COUNT) return i18n.t("birthdays.inOneWeek", { names })
	const weekday = dayjs().add(dayCount, "day").format("dddd")
	return i18n.t("birthdays.onWeekday", { names, weekday })
}
