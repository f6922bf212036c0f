import { includesClass, type AudienceSelection } from "@/helpers/audience"
import type { Recipient } from "@/helpers/recipients"
import type { ClassSummary } from "@/types/api"
import { useActiveClasses } from "./useActiveClasses"
import { useEntities } from "./useEntities"
import { useFriendGroup } from "./useFriendGroup"
import { useRecipients } from "./useRecipients"

function isClassInvited(audience: AudienceSelection, schoolClass: ClassSummary): boolean {
	return audience.scope === "school"
		? schoolClass.schoolId === audience.schoolId
		: includesClass(audience, schoolClass)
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
