import { useMemo } from "react"
import { createGuardianDescriber, type DescribeGuardian } from "@/helpers/guardianDescription"
import { useEntities } from "./useEntities"

/** Returns a function that identifies a guardian by child and class. Call it once per list. */
export function useDescribeGuardian(): DescribeGuardian {
	const guardians = useEntities("guardian")
	const children = useEntities("child")
	const classes = useEntities("class")

	return useMemo(
		() => createGuardianDescriber(guardians ?? [], children ?? [], classes ?? []),
		[guardians, children, classes],
	)
}
