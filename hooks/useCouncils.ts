import { sortBy } from "es-toolkit"
import { getFullName, sortByName } from "@/helpers/names"
import type { CouncilEntity, CouncilRoleEntity } from "@/types/api"
import { useActiveClasses } from "./useActiveClasses"
import { useEntities } from "./useEntities"

/** Returns the user's councils, that of the oldest child's school first, or undefined while reading. */
export function useCouncils(): CouncilEntity[] | undefined {
	const councils = useEntities("council")
	const classes = useActiveClasses()
	if (!councils || !classes) return undefined
	return sortBy(councils, [
		(council) => classes.findIndex(({ schoolId }) => schoolId === council.schoolId),
	])
}

/** Returns undefined while reading, and null if the user is not active at the school. */
export function useCouncil(schoolId: string | undefined): CouncilEntity | null | undefined {
	const councils = useEntities("council")
	return councils && (councils.find((council) => council.schoolId === schoolId) ?? null)
}

/** Returns the school's roles sorted by the holder's name, or undefined while reading. */
export function useCouncilRoles(schoolId: string): CouncilRoleEntity[] | undefined {
	const roles = useEntities("councilRole", schoolId)
	return roles && sortByName(roles, ({ person }) => getFullName(person))
}
