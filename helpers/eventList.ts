import { difference, upperFirst } from "es-toolkit"
import type { TFunction } from "i18next"
import { dayjs } from "@/lib/dayjs"
import type { EventEntity } from "@/types/api"
import { countDaysFromToday } from "./dates"
import { getEventStart } from "./eventDates"
import { isUnanswered, isUpcoming, listOwnTasks, listUpcomingEvents } from "./events"

export const EVENT_FILTERS = ["upcoming", "unanswered", "tasks", "past"] as const

export type EventFilter = (typeof EVENT_FILTERS)[number]

export interface EventListEntry {
	event: EventEntity
	/** Set on the first event of each group. */
	groupTitle: string | null
}

/** Takes `events` by ascending start. Past events are returned newest first. */
export function filterEvents(events: EventEntity[], filter: EventFilter): EventEntity[] {
	const upcomingEvents = listUpcomingEvents(events)
	switch (filter) {
		case "upcoming":
			return upcomingEvents
		case "unanswered":
			return upcomingEvents.filter(isUnanswered)
		case "tasks":
			return upcomingEvents.filter((event) => listOwnTasks(event).length > 0)
		case "past":
			return difference(events, upcomingEvents).reverse()
	}
}

function getGroupTitle(t: TFunction, event: EventEntity): string {
	const now = dayjs()
	const start = dayjs(getEventStart(event))
	const month = start.format(now.isSame(start, "year") ? "MMMM" : "MMMM YYYY")
	if (!isUpcoming(event)) return upperFirst(month)

	const dayCount = countDaysFromToday(start)
	// A school week ends on Sunday in every app language.
	const daysUntilSunday = (7 - now.day()) % 7
	if (dayCount <= 0) return t("dates.today")
	if (dayCount === 1) return t("dates.tomorrow")
	if (dayCount <= daysUntilSunday) return t("events.list.thisWeek")
	if (dayCount <= daysUntilSunday + 7) return t("events.list.nextWeek")
	return upperFirst(now.isSame(start, "month") ? t("events.list.laterInMonth", { month }) : month)
}

export function groupEventsByDate(t: TFunction, events: EventEntity[]): EventListEntry[] {
	const entries = events.map((event) => ({ event, groupTitle: getGroupTitle(t, event) }))
	return entries.map((entry, index) =>
		entry.groupTitle === entries[index - 1]?.groupTitle ? { ...entry, groupTitle: null } : entry,
	)
}
