const FIRST_STRONG_ISOLATE = "\u2068"
const POP_DIRECTIONAL_ISOLATE = "\u2069"
const RIGHT_TO_LEFT_MARK = "\u200F"
const ASCII_TOKEN_PATTERN = /^(\w([!-~]*\w)?)?$/
const ARABIC_CHARACTER_PATTERN = /[\u0600-\u06FF]/

/** Keeps the surrounding right-to-left text from reordering the words and digit groups of `text`. */
export function isolateText(text: string): string {
	// A number, code or URL keeps its order, and must not be copied with invisible characters.
	if (ASCII_TOKEN_PATTERN.test(text)) return text
	return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
}

/** A paragraph takes its direction from its first letter, which can be that of a Latin name. */
export function markRightToLeft(text: string): string {
	return text.search(ARABIC_CHARACTER_PATTERN) > 0 ? RIGHT_TO_LEFT_MARK + text : text
}
