import { randomUUID } from "node:crypto"
import { dayjs } from "@/lib/dayjs"
import type { EventEntity, EventTask, Invitee, OwnRsvp, RsvpCounts } from "@/types/api"
import { buildPerson } from "./people"
import { buildAudience, buildEngagement } from "./posts"

export function buildRsvpCounts(overrides: Partial<RsvpCounts> = {}): RsvpCounts {
	return { yes: 0, no: 0, unanswered: 0, siblingYes: 0, siblingNo: 0, ...overrides }
}

export function buildOwnRsvp(overrides: Partial<OwnRsvp> = {}): OwnRsvp {
	return { childId: randomUUID(), isSibling: false, answer: null, responder: null, ...overrides }
}

export function buildInvitee(overrides: Partial<Invitee> = {}): Invitee {
	return {
		child: { id: randomUUID(), firstName: "Nora", lastName: "Hansen" },
		isSibling: false,
		answer: null,
		responder: null,
		...overrides,
	}
}

export function buildTask(overrides: Partial<EventTask> = {}): EventTask {
	return {
		id: randomUUID(),
		title: "Ta med ved",
		slots: 1,
		shift: null,
		takerCount: overrides.takers?.length ?? 0,
		takers: [],
		isTakenByMe: false,
		...overrides,
	}
}

/** Builds a two-hour event that starts in a week, unless `overrides` has a `start`. */
export function buildEvent(overrides: Partial<EventEntity> = {}): EventEntity {
	const start = overrides.start ?? dayjs().add(7, "day").startOf("hour").toISOString()
	return {
		type: "event",
		id: randomUUID(),
		author: buildPerson(),
		coOrganizers: [],
		title: "Akedag",
		start,
		end: dayjs(start).add(2, "hour").toISOString(),
		allDayDates: null,
		rsvpDeadline: null,
		remindedAt: null,
		isCancelled: false,
		place: null,
		description: "",
		audience: buildAudience(),
		includeSiblings: false,
		createdAt: "2026-08-17T08:00:00Z",
		ownRsvps: [],
		counts: buildRsvpCounts(),
		invitees: [],
		tasks: [],
		engagement: buildEngagement(),
		canEdit: false,
		canDelete: false,
		revision: 0,
		canTakeTasks: true,
		isReadOnly: false,
		isSiblingOnly: false,
		...overrides,
	}
}
