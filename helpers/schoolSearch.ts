import { sortBy, sumBy } from "es-toolkit"
import type { SchoolKind, SchoolRecord } from "@/types/api"
import { normalizeSearchText } from "./search"

const MIN_QUERY_LENGTH = 2

// Guardians type these words also when the registered name lacks them or spells them otherwise.
const KIND_KEYWORDS: Record<SchoolKind, string> = {
	school: "skole skule",
	kindergarten: "barnehage bhg",
}

/** Both texts are normalized, and have a space before and after every word. */
export interface SchoolIndexEntry {
	school: SchoolRecord
	name: string
	keywords: string
}

function normalizeWords(text: string): string {
	return normalizeSearchText(text.replace(/[-–.,/()]/g, " "))
}

export function buildSchoolIndex(schools: SchoolRecord[]): SchoolIndexEntry[] {
	const entries = schools.map((school) => ({
		school,
		name: ` ${normalizeWords(school.name)} `,
		keywords: ` ${normalizeWords(school.municipality)} ${KIND_KEYWORDS[school.kind]} `,
	}))
	// This order breaks ties: a query covers more of a shorter name.
	return sortBy(entries, [({ name }) => name.length, "name", "keywords"])
}

/** Lower is better, and Infinity is no match. */
function getTermCost({ name, keywords }: SchoolIndexEntry, term: string): number {
	if (name.includes(` ${term} `)) return 0
	if (name.includes(` ${term}`)) return 1
	if (keywords.includes(` ${term}`)) return 2
	return name.includes(term) ? 3 : Infinity
}

function getMatchCost(entry: SchoolIndexEntry, terms: string[]): number {
	const startsWithTerm = terms.some((term) => entry.name.startsWith(term, 1))
	return sumBy(terms, (term) => getTermCost(entry, term)) + (startsWithTerm ? 0 : 2)
}

/** Returns the schools that match every word of `query`, best first, or null if it is too short. */
export function searchSchools(index: SchoolIndexEntry[], query: string): SchoolRecord[] | null {
	const normalizedQuery = normalizeWords(query)
	if (normalizedQuery.length < MIN_QUERY_LENGTH) return null

	const terms = normalizedQuery.split(" ")
	return index
		.map((entry) => ({ school: entry.school, cost: getMatchCost(entry, terms) }))
		.filter(({ cost }) => cost < Infinity)
		.sort((first, second) => first.cost - second.cost)
		.map(({ school }) => school)
}
