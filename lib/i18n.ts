// Hermes has no Intl.PluralRules, without which i18next selects wrong plural forms.
import "@formatjs/intl-pluralrules/polyfill-force.js"
import "@formatjs/intl-pluralrules/locale-data/en.js"
import "@formatjs/intl-pluralrules/locale-data/nb.js"
import { getLocales } from "expo-localization"
import { createInstance } from "i18next"
import { initReactI18next } from "react-i18next"
import en from "@/locales/en.json"
import nb from "@/locales/nb.json"

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof nb }
	}
}

const resources = {
	nb: { translation: nb },
	en: { translation: en },
} satisfies Record<string, { translation: typeof nb }>

export type LanguageCode = keyof typeof resources

export const LANGUAGES: { code: LanguageCode; name: string }[] = [
	{ code: "nb", name: "Norsk bokmål" },
	{ code: "en", name: "English" },
]

const LANGUAGE_FALLBACKS: Record<string, LanguageCode> = { no: "nb", nn: "nb", se: "nb" }

export function isLanguageCode(code: string): code is LanguageCode {
	return LANGUAGES.some((language) => language.code === code)
}

/** Returns the first of the phone's preferred languages that the app has, or English. */
export function getDeviceLanguage(): LanguageCode {
	const codes = getLocales().flatMap((locale) => locale.languageCode ?? [])
	return codes.map((code) => LANGUAGE_FALLBACKS[code] ?? code).find(isLanguageCode) ?? "en"
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
	resources,
	lng: getDeviceLanguage(),
	fallbackLng: "nb",
	initAsync: false,
	// React Native renders strings as text, so HTML escaping would show up as entities.
	interpolation: { escapeValue: false },
})

export async function setLanguage(code: LanguageCode): Promise<void> {
	await i18n.changeLanguage(code)
}
