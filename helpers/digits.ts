import { parseDigits } from "libphonenumber-js"

const ARABIC_DIGITS = /[٠-٩۰-۹]/g

/** Removes whitespace, and converts Arabic and Persian digits to ASCII. */
export function normalizeDigits(text: string): string {
	return text.replace(/\s/g, "").replace(ARABIC_DIGITS, (digit) => parseDigits(digit))
}
