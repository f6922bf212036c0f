import { deburr } from "es-toolkit"

/** Lowercases, removes diacritics and collapses whitespace: " Bjørn  Ås" becomes "bjorn as". */
export function normalizeSearchText(text: string): string {
	return deburr(text).toLowerCase().replace(/\s+/g, " ").trim()
}

/** Tells whether `text` contains every word of `query`, in any order. An empty query matches. */
export function matchesSearch(text: string, query: string): boolean {
	const normalizedText = normalizeSearchText(text)
	return normalizeSearchText(query)
		.split(" ")
		.every((term) => normalizedText.includes(term))
}
