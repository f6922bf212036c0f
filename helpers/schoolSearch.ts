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
interface SchoolIndexEntry {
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

/** Returns the cost function of `term`. Lower is better, and Infinity is no match. */
function compileTerm(term: string): (entry: SchoolIndexEntry) => number {
	const prefix = ` ${term}`
	const word = `${prefix} `

	return ({ name, keywords }) => {
		if (!name.includes(term) && !keywords.includes(prefix)) return Infinity
		if (name.startsWith(word)) return 0
		if (name.startsWith(prefix) || keywords.includes(word)) return 1
		if (name.includes(word)) return 2
		if (name.includes(prefix)) return 3
		return keywords.includes(prefix) ? 4 : 5
	}
}

/** Returns the schools that match every word of `query`, best first, or null if it is too short. */
export function searchSchools(index: SchoolIndexEntry[], query: string): SchoolRecord[] | null {
	const normalizedQuery = normalizeWords(query)
	if (normalizedQuery.length < MIN_QUERY_LENGTH) return null

	const costFunctions = normalizedQuery.split(" ").map(compileTerm)
	const matches: { school: SchoolRecord; cost: number }[] = []
	for (const entry of index) {
		const cost = sumBy(costFunctions, (getCost) => getCost(entry))
		if (cost < Infinity) matches.push({ school: entry.school, cost })
	}
	return matches.sort((first, second) => first.cost - second.cost).map(({ school }) => school)
}
