import type { Grouping } from "@/helpers/friendGroups"
import type { FriendGroupRoundEntity } from "@/types/api"
import { buildClass } from "./classes"
import { buildPerson } from "./people"

export function buildFriendGroupRound(groups: Grouping): FriendGroupRoundEntity {
	return {
		type: "friendGroupRound",
		id: "round-1",
		classId: buildClass().id,
		creator: buildPerson(),
		groups: groups.map((childIds, index) => ({
			id: `group-${index + 1}`,
			number: index + 1,
			childIds,
			conversationId: null,
		})),
		canEdit: true,
		createdAt: "2026-11-30T18:00:00Z",
	}
}
