import { randomUUID } from "node:crypto"
import type {
	ClassEntity,
	ClassSummary,
	PlacementEntity,
	PlacementRequestEntity,
} from "@/types/api"
import { buildOwnChild, buildPerson } from "./people"

export function buildClassSummary(overrides: Partial<ClassSummary> = {}): ClassSummary {
	return {
		id: randomUUID(),
		grade: 3,
		name: "A",
		label: "3A",
		schoolId: "912345678",
		schoolKind: "school",
		schoolName: "Eksempel skole",
		schoolYear: 2026,
		...overrides,
	}
}

export function buildClass(overrides: Partial<ClassEntity> = {}): ClassEntity {
	return {
		...buildClassSummary(),
		type: "class",
		conversationId: randomUUID(),
		isFamilyHidden: false,
		invite: null,
		isReadOnly: false,
		isRestricted: false,
		isVerified: true,
		...overrides,
	}
}

export function buildPlacement(overrides: Partial<PlacementEntity> = {}): PlacementEntity {
	const schoolClass = overrides.schoolClass ?? buildClassSummary()
	return {
		type: "placement",
		id: randomUUID(),
		childId: randomUUID(),
		classId: schoolClass.id,
		schoolClass,
		status: "active",
		origin: "request",
		approver: null,
		createdAt: "2026-08-17T08:00:00Z",
		endedAt: null,
		isRemoved: false,
		needsNewSchool: false,
		...overrides,
	}
}

export function buildPlacementRequest(
	overrides: Partial<PlacementRequestEntity> = {},
): PlacementRequestEntity {
	return {
		type: "placementRequest",
		id: randomUUID(),
		classId: randomUUID(),
		childName: "Nora Hansen",
		requester: buildPerson(),
		requesterVerifiedName: "Kari Hansen",
		status: "pending",
		createdAt: "2026-08-17T08:00:00Z",
		activatedAt: null,
		undoDeadline: null,
		...overrides,
	}
}

/** Builds the signed-in user's child with an active placement in a class. */
export function buildFamily(classOverrides: Partial<ClassEntity> = {}) {
	const schoolClass = buildClass(classOverrides)
	const child = buildOwnChild({ classIds: [schoolClass.id] })
	const placement = buildPlacement({ childId: child.id, schoolClass })
	return { schoolClass, child, placement, entities: [schoolClass, child, placement] }
}
