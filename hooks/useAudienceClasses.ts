import { uniqBy } from "es-toolkit"
import { sortByName } from "@/helpers/names"
import type { ClassSummary } from "@/types/api"
import { useStoredResource } from "./useStoredResource"

/**
 * Returns the classes that a post at the school can go to. `knownClasses` are included, so they
 * are available offline, and the first of them sets the school year.
 */
export function useAudienceClasses(schoolId: string, knownClasses: ClassSummary[]): ClassSummary[] {
	const schoolYear = knownClasses[0]?.schoolYear
	const { data } = useStoredResource(
		`audienceClasses:${schoolId}:${schoolYear}`,
		(api) => api.GET("/classes", { params: { query: { schoolId, schoolYear } } }),
		{ enabled: schoolYear !== undefined },
	)

	const classes = uniqBy([...knownClasses, ...(data?.classes ?? [])], ({ id }) => id)
	return sortByName(classes, ({ label }) => label)
}
