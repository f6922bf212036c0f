import type { FriendGroupRoundEntity, PublishedFriendGroup } from "@/types/api"
import { useEntities } from "./useEntities"

interface FriendGroupMatch {
	round: FriendGroupRoundEntity
	group: PublishedFriendGroup
}

/** Returns a group with its round, null if it is deleted or has no id, or undefined while reading. */
export function useFriendGroup(groupId: string | undefined): FriendGroupMatch | null | undefined {
	const rounds = useEntities("friendGroupRound")
	if (!groupId) return null
	const matches = rounds?.flatMap((round) => round.groups.map((group) => ({ round, group })))
	return matches && (matches.find(({ group }) => group.id === groupId) ?? null)
}
