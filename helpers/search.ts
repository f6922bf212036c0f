import { deburr } from "es-toolkit"

/** For the FlashList of a search's results. */
export const SEARCH_LIST_PROPS = {
	// Each keystroke also renders the rows outside the screen.
	drawDistance: 60,
	// By default, the first screenful takes a layout pass for every two rows.
	overrideProps: { initialDrawBatchSize: 12 },
}

/** Lowercases, removes diacritics and collapses whitespace: " Bjørn  Ås" becomes "bjorn as". */
export function normalizeSearchText(text: string): string {
	return deburr(text).toLowerCase().replace(/\s+/g, " ").trim()
}

export function listSearchTerms(query: string): string[] {
	return normalizeSearchText(query).split(" ").filter(Boolean)
}

/** Tells whether `text` contains every word of `query`, in any order. An empty query matches. */
export function matchesSearch(text: string, query: string): boolean {
	const normalizedText = normalizeSearchText(text)
	return listSearchTerms(query).every((term) => normalizedText.includes(term))
}
