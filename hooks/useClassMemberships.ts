import { orderBy, uniqBy } from "es-toolkit"
import type { ClassEntity, ClassSummary, PlacementEntity } from "@/types/api"
import { useActiveClasses } from "./useActiveClasses"
import { useEntities } from "./useEntities"

export type ClassMembership =
	| { status: "active" | "past"; schoolClass: ClassEntity }
	| { status: "locked"; schoolClass: ClassSummary; placement: PlacementEntity }

/** Returns the current classes, then the pending ones, then the past ones; undefined while reading. */
export function useClassMemberships(): ClassMembership[] | undefined {
	const activeClasses = useActiveClasses()
	const classes = useEntities("class")
	const placements = useEntities("placement")
	if (!activeClasses || !classes || !placements) return undefined

	const pendingPlacements = placements.filter(({ status }) => status === "pending")
	const pastClasses = classes.filter(({ isReadOnly }) => isReadOnly)
	const memberships = [
		...activeClasses.map((schoolClass): ClassMembership => ({ status: "active", schoolClass })),
		...pendingPlacements.map((placement): ClassMembership => ({
			status: "locked",
			schoolClass: placement.schoolClass,
			placement,
		})),
		...orderBy(pastClasses, ["schoolYear"], ["desc"]).map((schoolClass): ClassMembership => ({
			status: "past",
			schoolClass,
		})),
	]
	return uniqBy(memberships, ({ schoolClass }) => schoolClass.id)
}
