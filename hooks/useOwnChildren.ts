import { sortBy } from "es-toolkit"
import { useMemo } from "react"
import { getToneByIndex, type Tone } from "@/helpers/theme"
import type { ChildEntity } from "@/types/api"
import { useEntities } from "./useEntities"

export interface OwnChild extends ChildEntity {
	/** The colour of the child's avatar, class tag and date tiles. */
	tone: Tone
}

/** Returns the user's children, oldest first, or undefined while reading. */
export function useOwnChildren(): OwnChild[] | undefined {
	const children = useEntities("child")

	return useMemo(() => {
		if (!children) return undefined
		const ownChildren = children.filter((child) => child.isOwn)
		return sortBy(ownChildren, ["birthDate", "id"]).map((child, index) => ({
			...child,
			tone: getToneByIndex(index),
		}))
	}, [children])
}

/** Returns the colour of the user's child in any of `classIds`, or "info" if there is none. */
export function useClassTone(classIds: string[]): Tone {
	const children = useOwnChildren()
	return (
		children?.find((child) => child.classIds.some((id) => classIds.includes(id)))?.tone ?? "info"
	)
}
