import { useMemo } from "react"
import { useEntities } from "./useEntities"

export function useBlockedUserIds(): ReadonlySet<string> {
	const blocks = useEntities("block")
	return useMemo(() => new Set(blocks?.map((block) => block.id)), [blocks])
}
