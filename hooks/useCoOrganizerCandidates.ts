import type { AudienceSelection } from "@/helpers/audience"
import type { ClassSummary } from "@/types/api"
import { useActiveClasses } from "./useActiveClasses"
import { useEntities } from "./useEntities"
import { useFriendGroup } from "./useFriendGroup"
import { useRecipients, type Recipient } from "./useRecipients"

function isClassInvited(
	audience: AudienceSelection,
	{ id, schoolId, grade }: ClassSummary,
): boolean {
	if (schoolId !== audience.schoolId) return false
	return (
		audience.scope === "school" ||
		audience.classIds.includes(id) ||
		(grade !== null && audience.grades.includes(grade))
	)
}

/** Returns the invited guardians on the user's class lists, and those of `selectedIds`. */
export function useCoOrganizerCandidates(
	audience: AudienceSelection,
	selectedIds: string[],
): Recipient[] {
	const { recipients = [] } = useRecipients()
	const classes = (useActiveClasses() ?? []).filter((schoolClass) =>
		isClassInvited(audience, schoolClass),
	)
	const groupId = audience.scope === "friendGroup" ? audience.friendGroup?.id : undefined
	const group = useFriendGroup(groupId)?.group
	const guardianIds = (useEntities("child") ?? [])
		.filter((child) => !child.hidden && classes.some(({ id }) => child.classIds.includes(id)))
		.filter((child) => !group || group.childIds.includes(child.id))
		.flatMap((child) => child.guardianIds)

	return recipients.filter(({ id }) => guardianIds.includes(id) || selectedIds.includes(id))
}
