import type { ChildEntity } from "@/types/api"
import { formatNames, getFullName } from "./names"

export const MIN_FRIEND_GROUP_SIZE = 2
export const MAX_FRIEND_GROUP_SIZE = 10
export const DEFAULT_FRIEND_GROUP_SIZE = 4

/** Each group's child ids, in host order. */
export type Grouping = string[][]

export interface FriendGroupDraft {
	clientId: string
	groupSize: number
	groups: Grouping
}

/** Returns the children with `childIds`, in that order. */
export function listChildrenById(children: ChildEntity[], childIds: string[]): ChildEntity[] {
	return childIds.flatMap((childId) => children.filter(({ id }) => id === childId))
}

export function filterGrouping(groups: Grouping, isKept: (childId: string) => boolean): Grouping {
	return groups.map((childIds) => childIds.filter(isKept))
}

/** Makes the child the last host of the group at `groupIndex`. Null leaves it in no group. */
export function moveChild(groups: Grouping, childId: string, groupIndex: number | null): Grouping {
	return filterGrouping(groups, (id) => id !== childId).map((childIds, index) =>
		index === groupIndex ? [...childIds, childId] : childIds,
	)
}

export function listUnassignedIds(children: ChildEntity[], groups: Grouping): string[] {
	const assignedIds = groups.flat()
	return children.map(({ id }) => id).filter((id) => !assignedIds.includes(id))
}

/** Each child takes the other's group and host position. One of them may be in no group. */
export function swapChildren(groups: Grouping, firstId: string, secondId: string): Grouping {
	const replacements = { [firstId]: secondId, [secondId]: firstId }
	return groups.map((childIds) => childIds.map((id) => replacements[id] ?? id))
}

/** Returns the pairs among `childIds` that shared one of `earlierGroups`. */
export function listRepeatedPairs(childIds: string[], earlierGroups: Grouping): string[][] {
	return childIds
		.flatMap((firstId, index) => childIds.slice(index + 1).map((secondId) => [firstId, secondId]))
		.filter((pair) => earlierGroups.some((group) => pair.every((id) => group.includes(id))))
}

/** Returns the first name, and the last name too if another of `classChildren` has that first name. */
export function getDistinctName(child: ChildEntity, classChildren: ChildEntity[]): string {
	const matches = classChildren.filter(({ firstName }) => firstName === child.firstName)
	return matches.length > 1 ? getFullName(child) : child.firstName
}

/** "Emma, Áilu og Zara" */
export function formatChildNames(classChildren: ChildEntity[], childIds: string[]): string {
	const children = listChildrenById(classChildren, childIds)
	return formatNames(children.map((child) => getDistinctName(child, classChildren)))
}
