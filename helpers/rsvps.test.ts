import { buildEvent, buildInvitee, buildOwnRsvp, buildRsvpCounts } from "@/test/factories/events"
import { buildOwnChild, buildPerson } from "@/test/factories/people"
import type { EventEntity } from "@/types/api"
import { applyPendingRsvps, type RsvpAnswer } from "./rsvps"

const child = buildOwnChild()
const user = buildPerson()

function applyAnswer(event: EventEntity, answer: RsvpAnswer, eventId = event.id) {
	return applyPendingRsvps(event, [{ kind: "rsvp", eventId, childId: child.id, answer }], user, [
		child,
	])
}

test("a first answer moves the child out of the unanswered count and list", () => {
	const event = buildEvent({
		ownRsvps: [buildOwnRsvp({ childId: child.id })],
		counts: buildRsvpCounts({ unanswered: 3 }),
		invitees: [buildInvitee({ child })],
	})

	expect(applyAnswer(event, "no")).toMatchObject({
		ownRsvps: [{ answer: "no", responder: user }],
		counts: { no: 1, unanswered: 2 },
		invitees: [{ child, answer: "no", responder: user }],
	})
})

test("a changed answer moves the child between the counts", () => {
	const event = buildEvent({
		ownRsvps: [buildOwnRsvp({ childId: child.id, answer: "yes" })],
		counts: buildRsvpCounts({ yes: 5 }),
	})

	expect(applyAnswer(event, "no").counts).toEqual(buildRsvpCounts({ yes: 4, no: 1 }))
})

test("an answer that the server already has keeps its count and its responder", () => {
	const event = buildEvent({
		ownRsvps: [buildOwnRsvp({ childId: child.id, answer: "yes", responder: buildPerson() })],
		counts: buildRsvpCounts({ yes: 1 }),
	})

	expect(applyAnswer(event, "yes")).toMatchObject({
		ownRsvps: event.ownRsvps,
		counts: event.counts,
	})
})

test("a sibling's answer is counted separately and added to the list", () => {
	const event = buildEvent({ ownRsvps: [buildOwnRsvp({ childId: child.id, isSibling: true })] })

	expect(applyAnswer(event, "yes")).toMatchObject({
		counts: buildRsvpCounts({ siblingYes: 1 }),
		invitees: [{ child, isSibling: true }],
	})
})

test("an answer to another event changes nothing", () => {
	const event = buildEvent({ ownRsvps: [buildOwnRsvp({ childId: child.id })] })

	expect(applyAnswer(event, "yes", buildEvent().id)).toBe(event)
})
