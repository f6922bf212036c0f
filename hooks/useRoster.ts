import { useMemo } from "react"
import { buildRoster, type RosterEntry } from "@/helpers/roster"
import { useEntities } from "./useEntities"

/** Returns a class's children by name, each with its guardians, or undefined while reading. */
export function useRoster(classId: string): RosterEntry[] | undefined {
	const children = useEntities("child")
	const guardians = useEntities("guardian")

	return useMemo(
		() => children && guardians && buildRoster(classId, children, guardians),
		[classId, children, guardians],
	)
}
