import { dayjs } from "@/lib/dayjs"
import type { EventEntity, EventTask } from "@/types/api"

/** One child's unanswered invitation. */
export interface Invitation {
	event: EventEntity
	childId: string
}

/** An event in progress is still upcoming. */
export function isUpcoming(event: EventEntity): boolean {
	return dayjs().isBefore(event.end)
}

/** Omits the events of a class that the family has left. */
export function listUpcomingEvents(events: EventEntity[]): EventEntity[] {
	return events.filter((event) => isUpcoming(event) && !event.isReadOnly)
}

/** Omits siblings, whose answer is optional. */
export function listUnansweredInvitations(events: EventEntity[]): Invitation[] {
	return listUpcomingEvents(events).flatMap((event) =>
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
