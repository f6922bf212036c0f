import { buildDefaultSelection, type AudienceSelection } from "@/helpers/audience"
import { useActiveClasses } from "./useActiveClasses"

/** Returns one of the user's classes, null if there is none, or undefined while reading. */
export function useDefaultAudience(): AudienceSelection | null | undefined {
	const classes = useActiveClasses()
	if (!classes) return undefined
	const [firstClass] = classes
	return firstClass ? buildDefaultSelection(firstClass.schoolId, "classes", firstClass) : null
}
