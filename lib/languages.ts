export type Direction = "ltr" | "rtl"

type Script = "Arabic" | "Cyrillic" | "Ethiopic" | "Latin" | "Tamil" | "Thai"

/** In the picker's order: the languages of Norway, English, and the rest by script and name. */
export const LANGUAGES = [
	{ code: "nb", name: "Norsk bokmål", script: "Latin" },
	{ code: "nn", name: "Norsk nynorsk", script: "Latin" },
	{ code: "se", name: "Davvisámegiella", script: "Latin" },
	{ code: "en", name: "English", script: "Latin" },
	{ code: "bs", name: "Bosanski", script: "Latin" },
	{ code: "de", name: "Deutsch", script: "Latin" },
	{ code: "es", name: "Español", script: "Latin" },
	{ code: "fil", name: "Filipino", script: "Latin" },
	{ code: "lt", name: "Lietuvių", script: "Latin" },
	{ code: "pl", name: "Polski", script: "Latin" },
	{ code: "ro", name: "Română", script: "Latin" },
	{ code: "sq", name: "Shqip", script: "Latin" },
	{ code: "so", name: "Soomaali", script: "Latin" },
	{ code: "vi", name: "Tiếng Việt", script: "Latin" },
	{ code: "tr", name: "Türkçe", script: "Latin" },
	{ code: "ru", name: "Русский", script: "Cyrillic" },
	{ code: "uk", name: "Українська", script: "Cyrillic" },
	{ code: "ar", name: "العربية", script: "Arabic" },
	{ code: "ur", name: "اردو", script: "Arabic" },
	{ code: "ps", name: "پښتو", script: "Arabic" },
	{ code: "fa", name: "فارسی", script: "Arabic" },
	{ code: "ckb", name: "کوردیی سۆرانی", script: "Arabic" },
	{ code: "ti", name: "ትግርኛ", script: "Ethiopic" },
	{ code: "ta", name: "தமிழ்", script: "Tamil" },
	{ code: "th", name: "ไทย", script: "Thai" },
] as const satisfies { code: string; name: string; script: Script }[]

export type LanguageCode = (typeof LANGUAGES)[number]["code"]

const NUNITO_SCRIPTS: Script[] = ["Latin", "Cyrillic"]

/** Returns Bokmål for an unknown `code`. */
export function getLanguage(code: string): (typeof LANGUAGES)[number] {
	return LANGUAGES.find((language) => language.code === code) ?? LANGUAGES[0]
}

export function isLanguageCode(code: string): code is LanguageCode {
	return LANGUAGES.some((language) => language.code === code)
}

export function getDirection(code: string): Direction {
	return getLanguage(code).script === "Arabic" ? "rtl" : "ltr"
}

export function needsSystemFont(code: string): boolean {
	return !NUNITO_SCRIPTS.includes(getLanguage(code).script)
}

/** Returns the language of the texts that `code` lacks, which are those under `legal`. */
export function getFallbackLanguage(code: string): "nb" | "en" {
	return ["nb", "nn", "se"].includes(code) ? "nb" : "en"
}
