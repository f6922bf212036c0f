import { compact, intersection, isEqual, keyBy, sortBy } from "es-toolkit"
import type { ChildEntity, GuardianEntity } from "@/types/api"
import { getFullName, sortByName } from "./names"
import { matchesSearch, normalizeSearchText } from "./search"

export interface RosterEntry {
	child: ChildEntity
	guardians: GuardianEntity[]
}

export interface DuplicateChild {
	/** The user's record. Of two that are both the user's, it is the one with fewer guardians. */
	ownChild: ChildEntity
	/** A guardian of the other record, unless both records are the user's. */
	guardianToInvite: GuardianEntity | undefined
}

export function buildRoster(
	classId: string,
	children: ChildEntity[],
	guardians: GuardianEntity[],
): RosterEntry[] {
	const guardiansById = keyBy(guardians, ({ id }) => id)
	const classChildren = children.filter(({ classIds }) => classIds.includes(classId))
	return sortByName(classChildren, getFullName).map((child) => ({
		child,
		guardians: sortByName(compact(child.guardianIds.map((id) => guardiansById[id])), getFullName),
	}))
}

export function filterRoster(roster: RosterEntry[], query: string): RosterEntry[] {
	return roster.filter(({ child, guardians }) =>
		[child, ...guardians].some((person) => matchesSearch(getFullName(person), query)),
	)
}

function isSameChild(first: ChildEntity, second: ChildEntity): boolean {
	return (
		first.id !== second.id &&
		isEqual(first.birthday, second.birthday) &&
		normalizeSearchText(getFullName(first)) === normalizeSearchText(getFullName(second))
	)
}

/** Finds a child of the user's that has a second record with the same name and birthday. */
export function findDuplicateChild(roster: RosterEntry[]): DuplicateChild | null {
	const ownChildren = roster.map(({ child }) => child).filter(({ isOwn }) => isOwn)
	for (const ownChild of sortBy(ownChildren, [({ guardianIds }) => guardianIds.length])) {
		const other = roster.find(({ child }) => isSameChild(ownChild, child))
		if (!other) continue
		const isShared = intersection(ownChild.guardianIds, other.child.guardianIds).length > 0
		if (!isShared) return { ownChild, guardianToInvite: other.guardians[0] }
		// Only the guardian who has both records can delete the redundant one.
		if (other.child.isOwn) return { ownChild, guardianToInvite: undefined }
	}
	return null
}
