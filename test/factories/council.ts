import { randomUUID } from "node:crypto"
import type { CouncilEntity, CouncilMatterEntity, CouncilRoleEntity } from "@/types/api"
import { buildClassSummary } from "./classes"
import { buildPerson } from "./people"

const { schoolId, schoolKind, schoolName } = buildClassSummary()

export function buildCouncil(overrides: Partial<CouncilEntity> = {}): CouncilEntity {
	return {
		type: "council",
		id: randomUUID(),
		schoolId,
		schoolKind,
		schoolName,
		hasBoard: true,
		canClaimSeat: false,
		canManageRoles: false,
		canVerifyClasses: false,
		claimableContactClassIds: [],
		...overrides,
	}
}

export function buildMatter(overrides: Partial<CouncilMatterEntity> = {}): CouncilMatterEntity {
	return {
		type: "councilMatter",
		id: randomUUID(),
		schoolId,
		proposer: buildPerson(),
		title: "Lengre matpause",
		description: "",
		status: "proposed",
		decision: null,
		createdAt: "2026-09-01T08:00:00Z",
		statusChangedAt: null,
		canEdit: false,
		canChangeStatus: false,
		...overrides,
	}
}

export function buildCouncilRole(overrides: Partial<CouncilRoleEntity> = {}): CouncilRoleEntity {
	return {
		type: "councilRole",
		id: randomUUID(),
		schoolId,
		role: "board",
		classId: null,
		person: buildPerson(),
		canRemove: false,
		...overrides,
	}
}
