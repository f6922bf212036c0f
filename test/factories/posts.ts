import type { Audience, ClassSummary, PostEngagement } from "@/types/api"
import { buildClassSummary } from "./classes"

export function buildAudience(schoolClass: ClassSummary = buildClassSummary()): Audience {
	return {
		classIds: [schoolClass.id],
		classes: [schoolClass],
		grades: [],
		isWholeSchool: false,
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
