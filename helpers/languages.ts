import { LANGUAGES } from "@/lib/i18n"

export function getLanguageName(code: string): string {
	return LANGUAGES.find((language) => language.code === code)?.name ?? code
}
