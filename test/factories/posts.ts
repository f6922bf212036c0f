import { randomUUID } from "node:crypto"
import { sum } from "es-toolkit"
import type {
	AnnouncementEntity,
	Audience,
	ClassSummary,
	CommentEntity,
	PollResult,
	PostEngagement,
} from "@/types/api"
import { buildClassSummary } from "./classes"
import { buildPerson } from "./people"

export function buildAudience(schoolClass: ClassSummary = buildClassSummary()): Audience {
	return {
		classIds: [schoolClass.id],
		classes: [schoolClass],
		grades: [],
		isWholeSchool: false,
		friendGroupId: null,
		friendGroupNumber: null,
		schoolId: schoolClass.schoolId,
		schoolKind: schoolClass.schoolKind,
		schoolName: schoolClass.schoolName,
	}
}

export function buildEngagement(overrides: Partial<PostEngagement> = {}): PostEngagement {
	return {
		reactions: [],
		myReaction: null,
		commentCount: 0,
		photos: [],
		arePhotosWithheld: false,
		...overrides,
	}
}

/** Builds a poll with an option for each entry of `voteCounts`. */
export function buildPoll(
	voteCounts: Record<string, number>,
	overrides: Partial<PollResult> = {},
): PollResult {
	return {
		options: Object.entries(voteCounts).map(([text, voteCount]) => ({
			text,
			voteCount,
			voters: [],
		})),
		multi: false,
		myOptionIndexes: [],
		voterCount: sum(Object.values(voteCounts)),
		...overrides,
	}
}

export function buildAnnouncement(overrides: Partial<AnnouncementEntity> = {}): AnnouncementEntity {
	return {
		type: "announcement",
		id: randomUUID(),
		author: buildPerson(),
		text: "Hvor skal vi ha avslutningen?",
		audience: buildAudience(),
		poll: null,
		collection: null,
		engagement: buildEngagement(),
		createdAt: "2026-08-17T08:00:00Z",
		readerCount: null,
		isEdited: false,
		isPinned: false,
		canPin: false,
		isReadOnly: false,
		canEdit: false,
		canDelete: false,
		...overrides,
	}
}

export function buildComment(overrides: Partial<CommentEntity> = {}): CommentEntity {
	return {
		type: "comment",
		id: randomUUID(),
		clientId: randomUUID(),
		parentType: "announcement",
		parentId: randomUUID(),
		author: buildPerson(),
		text: "Vi kommer!",
		photo: null,
		isPhotoWithheld: false,
		createdAt: "2026-08-17T09:00:00Z",
		isEdited: false,
		canEdit: false,
		canDelete: false,
		...overrides,
	}
}
