import { listSearchTerms, normalizeSearchText } from "./search"

// With more text before it, the match could fall outside a row's two lines.
const MAX_LEADING_LENGTH = 24
const EXCERPT_WORD_COUNT = 30

export interface SearchEntry<Item> {
	item: Item
	text: string
	normalizedText: string
}

export interface ExcerptSpan {
	text: string
	isMatch: boolean
}

/** Normalizes each item's text, so that a keystroke only compares strings. */
export function buildSearchIndex<Item>(
	items: Item[],
	getText: (item: Item) => string,
): SearchEntry<Item>[] {
	return items.map((item) => {
		const text = getText(item)
		return { item, text, normalizedText: normalizeSearchText(text) }
	})
}

/** Returns the entries that contain every word of `query`. An empty query matches none. */
export function filterSearchIndex<Item>(
	entries: SearchEntry<Item>[],
	query: string,
): SearchEntry<Item>[] {
	const terms = listSearchTerms(query)
	if (terms.length === 0) return []
	return entries.filter(({ normalizedText }) =>
		terms.every((term) => normalizedText.includes(term)),
	)
}

/** Each span is a node to draw, so neighbours that look the same become one. */
function mergeSpans(spans: ExcerptSpan[]): ExcerptSpan[] {
	const mergedSpans: ExcerptSpan[] = []
	for (const span of spans) {
		const lastSpan = mergedSpans.at(-1)
		if (lastSpan?.isMatch === span.isMatch) lastSpan.text += ` ${span.text}`
		else mergedSpans.push({ ...span })
	}
	return mergedSpans
}

/** Returns the words of `text` from just before its first match, with "…" for omitted words. */
export function buildExcerpt(text: string, query: string): ExcerptSpan[] {
	const terms = listSearchTerms(query)
	const words = text.trim().split(/\s+/)

	function matchesTerm(word: string): boolean {
		const normalizedWord = normalizeSearchText(word)
		return terms.some((term) => normalizedWord.includes(term))
	}

	const matchIndex = Math.max(words.findIndex(matchesTerm), 0)
	let start = matchIndex
	while (start > 0 && words.slice(start - 1, matchIndex).join(" ").length <= MAX_LEADING_LENGTH) {
		start -= 1
	}
	const end = start + EXCERPT_WORD_COUNT
	const excerpt = words.slice(start, end)
	if (start > 0) excerpt.unshift("…")
	if (end < words.length) excerpt.push("…")
	return mergeSpans(excerpt.map((word) => ({ text: word, isMatch: matchesTerm(word) })))
}
