import { buildInvitee, buildRsvpCounts } from "@/test/factories/events"
import { buildChild, buildOwnChild } from "@/test/factories/people"
import { groupInvitees } from "./invitees"

test("the user's child comes first, then the others in Norwegian order", () => {
	const ownChild = buildOwnChild()
	const children = [
		...["Åse", "Øyvind", "Anne"].map((firstName) => buildChild({ firstName })),
		ownChild,
	]
	const invitees = children.map((child) => buildInvitee({ child }))

	const groups = groupInvitees(invitees, buildRsvpCounts({ unanswered: 4 }), [ownChild.id])

	expect(groups[2]?.invitees.map(({ child }) => child?.firstName)).toEqual([
		"Emma",
		"Anne",
		"Øyvind",
		"Åse",
	])
})

test("children in other classes are only counted until they answer", () => {
	const groups = groupInvitees([buildInvitee()], buildRsvpCounts({ unanswered: 40 }), [])

	expect(groups[2]).toMatchObject({ status: "unanswered", childCount: 40, unnamedCount: 39 })
})
