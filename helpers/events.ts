import { sumBy } from "es-toolkit"
import { dayjs } from "@/lib/dayjs"
import type { EventEntity, EventTask } from "@/types/api"
import { formatShift } from "./eventDates"

const RSVP_REMINDER_INTERVAL_HOURS = 24

/** One child's unanswered invitation. */
export interface Invitation {
	event: EventEntity
	childId: string
}

/** An event in progress is still upcoming. */
export function isUpcoming(event: EventEntity): boolean {
	return dayjs().isBefore(event.end)
}

/** Whether the event is still going to take place. */
export function isScheduled(event: EventEntity): boolean {
	return isUpcoming(event) && !event.isCancelled
}

/** Whether the event is still going to take place, in a class that the family has not left. */
export function canAttend(event: EventEntity): boolean {
	return isScheduled(event) && !event.isReadOnly
}

/** Omits the events of a class that the family has left. */
export function listUpcomingEvents(events: EventEntity[]): EventEntity[] {
	return events.filter((event) => isUpcoming(event) && !event.isReadOnly)
}

/** Omits siblings, whose answer is optional. */
export function listUnansweredInvitations(events: EventEntity[]): Invitation[] {
	return events
		.filter(canAttend)
		.flatMap((event) =>
			event.ownRsvps
				.filter((rsvp) => !rsvp.answer && !rsvp.isSibling)
				.map(({ childId }) => ({ event, childId })),
		)
}

export function isUnanswered(event: EventEntity): boolean {
	return listUnansweredInvitations([event]).length > 0
}

export function listOwnTasks(event: EventEntity): EventTask[] {
	return event.tasks.filter((task) => task.isTakenByMe)
}

export function countOpenSlots(tasks: EventTask[]): number {
	return sumBy(tasks, (task) => task.slots - task.takerCount)
}

export function hasRecentRsvpReminder({ remindedAt }: EventEntity): boolean {
	return !!remindedAt && dayjs().diff(remindedAt, "hour") < RSVP_REMINDER_INTERVAL_HOURS
}

/** "Stå i kiosken · 17.30–18.30" for a shift, and the title alone for another task. */
export function formatTask(task: EventTask, event: EventEntity): string {
	return task.shift ? `${task.title} · ${formatShift(task.shift, event)}` : task.title
}
