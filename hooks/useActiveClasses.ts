import { sortBy } from "es-toolkit"
import { useMemo } from "react"
import type { ClassEntity } from "@/types/api"
import { useEntities } from "./useEntities"
import { useOwnChildren } from "./useOwnChildren"

/** Returns the classes that the user can write in, the oldest child's first, or undefined while reading. */
export function useActiveClasses(): ClassEntity[] | undefined {
	const classes = useEntities("class")
	const children = useOwnChildren()

	return useMemo(() => {
		if (!classes || !children) return undefined
		return sortBy(
			classes.filter(({ isReadOnly }) => !isReadOnly),
			[({ id }) => children.findIndex(({ classIds }) => classIds.includes(id))],
		)
	}, [classes, children])
}
