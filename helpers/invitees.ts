import { partition } from "es-toolkit"
import type { Invitee, RsvpCounts } from "@/types/api"
import { getFullName, sortByName } from "./names"

export const RSVP_STATUSES = ["yes", "no", "unanswered"] as const

export type RsvpStatus = (typeof RSVP_STATUSES)[number]

export interface InviteeGroup {
	status: RsvpStatus
	childCount: number
	siblingCount: number
	/** The user's children first, then by name. */
	invitees: Invitee[]
	/** The children in `childCount` that are missing from `invitees`. */
	unnamedCount: number
}

/** Names the adult who answered, or the child while there is no answer. */
export function getInviteeName({ child, responder }: Invitee): string {
	const person = responder ?? child
	return person ? getFullName(person) : ""
}

export function groupInvitees(
	invitees: Invitee[],
	counts: RsvpCounts,
	ownChildIds: string[],
): InviteeGroup[] {
	const siblingCounts = { yes: counts.siblingYes, no: counts.siblingNo, unanswered: 0 }
	const sortedInvitees = partition(sortByName(invitees, getInviteeName), ({ child }) =>
		ownChildIds.some((id) => id === child?.id),
	).flat()

	return RSVP_STATUSES.map((status) => {
		const members = sortedInvitees.filter(({ answer }) => (answer ?? "unanswered") === status)
		return {
			status,
			childCount: counts[status],
			siblingCount: siblingCounts[status],
			invitees: members,
			unnamedCount: counts[status] - members.filter(({ isSibling }) => !isSibling).length,
		}
	})
}
