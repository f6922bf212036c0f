import { uniqBy } from "es-toolkit"
import type { ChildEntity, ClassEntity, GuardianEntity, Person } from "@/types/api"
import type { GuardianDescription } from "./guardianDescription"
import { getFullName } from "./names"
import { matchesSearch } from "./search"

export type Recipient = Person & GuardianDescription

/** A class or school by which the people picker can be filtered. */
export interface RecipientFilter {
	id: string
	label: string
	guardianIds: Set<string>
}

/** Matches the name of `recipient` or of their children. */
export function matchesRecipient(recipient: Recipient, query: string): boolean {
	return matchesSearch(`${getFullName(recipient)} ${recipient.childNames}`, query)
}

export function buildRecipientFilters(
	classes: ClassEntity[],
	children: ChildEntity[],
	guardians: GuardianEntity[],
): RecipientFilter[] {
	const listGuardianIds = ({ id }: ClassEntity): string[] =>
		children.filter((child) => child.classIds.includes(id)).flatMap((child) => child.guardianIds)

	const classFilters = classes.map((schoolClass) => ({
		id: schoolClass.id,
		label: schoolClass.label,
		guardianIds: new Set(listGuardianIds(schoolClass)),
	}))
	const schoolFilters = uniqBy(classes, ({ schoolId }) => schoolId).map(
		({ schoolId, schoolName }) => ({
			id: schoolId,
			label: schoolName,
			guardianIds: new Set([
				...classes.filter((other) => other.schoolId === schoolId).flatMap(listGuardianIds),
				...guardians.filter(({ schoolIds }) => schoolIds.includes(schoolId)).map(({ id }) => id),
			]),
		}),
	)
	return [...classFilters, ...schoolFilters]
}
