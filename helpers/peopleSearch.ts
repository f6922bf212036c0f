import { sortBy } from "es-toolkit"
import type { Person } from "@/types/api"
import { getFullName, sortByName } from "./names"
import { normalizeSearchText } from "./search"
import { buildSearchIndex, filterSearchIndex, type SearchEntry } from "./searchIndex"

/** Lower is better: whole words, then the start of the name, the start of words, any substring. */
function rankMatch(name: string, query: string): number {
	const words = name.split(/[ -]/)
	const terms = query.split(/[ -]/)
	if (terms.every((term) => words.includes(term))) return 0
	if (name.startsWith(query)) return 1
	return terms.every((term) => words.some((word) => word.startsWith(term))) ? 2 : 3
}

export function buildPeopleIndex<Item extends Person>(people: Item[]): SearchEntry<Item>[] {
	return buildSearchIndex(sortByName(people, getFullName), getFullName)
}

/** Returns the people whose name matches `query`: the best match first, then alphabetically. */
export function searchPeople<Item extends Person>(
	index: SearchEntry<Item>[],
	query: string,
): Item[] {
	const normalizedQuery = normalizeSearchText(query)
	const matches = filterSearchIndex(index, query).map(({ item, normalizedText }) => ({
		item,
		rank: rankMatch(normalizedText, normalizedQuery),
	}))
	return sortBy(matches, ["rank"]).map(({ item }) => item)
}
