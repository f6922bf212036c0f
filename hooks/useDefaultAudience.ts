import { buildDefaultSelection, type AudienceSelection } from "@/helpers/audience"
import { useActiveClasses } from "./useActiveClasses"
import { useFriendGroup } from "./useFriendGroup"

/**
 * Returns the group with `friendGroupId`, or else one of the user's classes. The result is null if
 * there is no class, and undefined while reading.
 */
export function useDefaultAudience(friendGroupId?: string): AudienceSelection | null | undefined {
	const classes = useActiveClasses()
	const match = useFriendGroup(friendGroupId)
	if (!classes || match === undefined) return undefined
	const schoolClass = classes.find(({ id }) => id === match?.round.classId) ?? classes[0]
	if (!schoolClass) return null

	const selection = buildDefaultSelection(schoolClass.schoolId, "classes", schoolClass)
	if (!match) return selection
	const { id, number } = match.group
	return { ...selection, scope: "friendGroup", friendGroup: { id, number } }
}
