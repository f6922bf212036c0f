import { getFullName, sortByName } from "@/helpers/names"
import type { ChildEntity, GuardianEntity } from "@/types/api"
import { useEntities } from "./useEntities"
import { useProfile } from "./useProfile"

/** Returns the child's guardians other than the user. */
export function useCoGuardians(child: ChildEntity): GuardianEntity[] {
	const profile = useProfile()
	const guardians = useEntities("guardian") ?? []

	return sortByName(
		guardians.filter(({ id }) => id !== profile.id && child.guardianIds.includes(id)),
		getFullName,
	)
}
