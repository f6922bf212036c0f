import { sortBy } from "es-toolkit"
import type { Person } from "@/types/api"
import { getFullName, sortByName } from "./names"
import { matchesSearch, normalizeSearchText } from "./search"

/** Lower is better: whole words, then the start of the name, the start of words, any substring. */
function rankMatch(name: string, query: string): number {
	const words = name.split(/[ -]/)
	const terms = query.split(/[ -]/)
	if (terms.every((term) => words.includes(term))) return 0
	if (name.startsWith(query)) return 1
	return terms.every((term) => words.some((word) => word.startsWith(term))) ? 2 : 3
}

/** Returns the people whose name matches `query`: the best match first, then alphabetically. */
export function searchPeople<Item extends Person>(people: Item[], query: string): Item[] {
	const normalizedQuery = normalizeSearchText(query)
	if (normalizedQuery === "") return []

	const matches = people.filter((person) => matchesSearch(getFullName(person), query))
	const rankedMatches = sortByName(matches, getFullName).map((person) => ({
		person,
		rank: rankMatch(normalizeSearchText(getFullName(person)), normalizedQuery),
	}))
	return sortBy(rankedMatches, ["rank"]).map(({ person }) => person)
}
