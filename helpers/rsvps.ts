import type { EventEntity, InvitedChild, Invitee, OwnRsvp, Person, RsvpCounts } from "@/types/api"
import type { Write } from "@/types/writes"

type RsvpWrite = Extract<Write, { kind: "rsvp" }>

export type RsvpAnswer = RsvpWrite["answer"]

/** A sibling without an answer is not counted. */
function getCountKey({ answer, isSibling }: OwnRsvp): keyof RsvpCounts | null {
	if (!isSibling) return answer ?? "unanswered"
	if (!answer) return null
	return answer === "yes" ? "siblingYes" : "siblingNo"
}

function adjustCounts(counts: RsvpCounts, rsvps: OwnRsvp[], delta: 1 | -1): RsvpCounts {
	const adjustedCounts = { ...counts }
	for (const key of rsvps.map(getCountKey)) {
		if (key) adjustedCounts[key] += delta
	}
	return adjustedCounts
}

/** Replaces the entries of the user's children in `invitees` with their answers in `ownRsvps`. */
export function mergeOwnRsvps(
	invitees: Invitee[],
	ownRsvps: OwnRsvp[],
	ownChildren: InvitedChild[],
): Invitee[] {
	const ownInvitees = ownRsvps.flatMap(({ childId, ...rsvp }) => {
		const child = ownChildren.find(({ id }) => id === childId)
		return child && rsvp.answer ? [{ child, ...rsvp }] : []
	})
	const otherInvitees = invitees.filter(
		(invitee) => !ownInvitees.some(({ child }) => child.id === invitee.child?.id),
	)
	return [...ownInvitees, ...otherInvitees]
}

/** Returns `event` as the server will serialize it once `writes` have arrived. */
export function applyPendingRsvps(
	event: EventEntity,
	writes: RsvpWrite[],
	responder: Person,
	ownChildren: InvitedChild[],
): EventEntity {
	const eventWrites = writes.filter((write) => write.eventId === event.id)
	if (eventWrites.length === 0) return event

	const ownRsvps = event.ownRsvps.map((rsvp) => {
		const answer = eventWrites.find((write) => write.childId === rsvp.childId)?.answer
		return answer && answer !== rsvp.answer ? { ...rsvp, answer, responder } : rsvp
	})
	return {
		...event,
		ownRsvps,
		counts:
			event.counts && adjustCounts(adjustCounts(event.counts, event.ownRsvps, -1), ownRsvps, 1),
		invitees: event.invitees && mergeOwnRsvps(event.invitees, ownRsvps, ownChildren),
	}
}
