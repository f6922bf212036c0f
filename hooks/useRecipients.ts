import { useMemo } from "react"
import { useSession } from "@/contexts/SessionContext"
import { getFullName, sortByName } from "@/helpers/names"
import { buildRecipientFilters, type Recipient, type RecipientFilter } from "@/helpers/recipients"
import { useActiveClasses } from "./useActiveClasses"
import { useDescribeGuardian } from "./useDescribeGuardian"
import { useEntities } from "./useEntities"

interface Recipients {
	/** Sorted by name, or undefined while reading. */
	recipients: Recipient[] | undefined
	filters: RecipientFilter[]
}

/** Returns the guardians with whom the user can start a conversation. */
export function useRecipients(): Recipients {
	const { userId } = useSession()
	const guardians = useEntities("guardian")
	const children = useEntities("child")
	const classes = useActiveClasses()
	const describeGuardian = useDescribeGuardian()

	return useMemo(() => {
		if (!guardians || !children || !classes) return { recipients: undefined, filters: [] }
		const recipients = guardians
			.filter(({ id, canMessage }) => canMessage && id !== userId)
			.map((guardian) => ({ ...guardian, ...describeGuardian(guardian.id) }))
		return {
			recipients: sortByName(recipients, getFullName),
			filters: buildRecipientFilters(classes, children, guardians),
		}
	}, [guardians, children, classes, describeGuardian, userId])
}
