import { partition } from "es-toolkit"
import type { ClassSummary, PlacementEntity } from "@/types/api"

type PlacementState = PlacementEntity["status"] | "needsNewSchool" | "removed" | "rollover"

export function getPlacementState(placement: PlacementEntity): PlacementState {
	if (placement.needsNewSchool) return "needsNewSchool"
	if (placement.isRemoved) return "removed"
	if (placement.status === "pending" && placement.origin === "rollover") return "rollover"
	return placement.status
}

/** Returns the school year that the child must be placed in, if the rollover has decided it. */
export function getRolloverYear(placements: PlacementEntity[]): number | null {
	for (const placement of placements) {
		const state = getPlacementState(placement)
		if (state === "rollover") return placement.schoolClass.schoolYear
		if (state === "needsNewSchool") return placement.schoolClass.schoolYear + 1
	}
	return null
}

/** Whether the child is in a class, and the user's other children give the same access to each. */
export function hasRedundantClassAccess(childId: string, placements: PlacementEntity[]): boolean {
	const [childMemberships, otherMemberships] = partition(
		placements.filter(({ status }) => status === "active" || status === "past"),
		(placement) => placement.childId === childId,
	)
	return (
		childMemberships.length > 0 &&
		childMemberships.every(({ classId, status }) =>
			otherMemberships.some(
				(other) => other.classId === classId && (other.status === "active" || status === "past"),
			),
		)
	)
}

/** "3A · Solbakken skole" */
export function formatClassAndSchool({ label, schoolName }: ClassSummary): string {
	return `${label} · ${schoolName}`
}

/** "2026/27" */
export function formatSchoolYear(schoolYear: number): string {
	return `${schoolYear}/${String(schoolYear + 1).slice(-2)}`
}
