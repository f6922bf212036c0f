import "./pluralRules"
import { getLocales } from "expo-localization"
import { createInstance, type BackendModule, type PostProcessorModule } from "i18next"
import { initReactI18next } from "react-i18next"
import type nb from "@/locales/nb.json"
import { isolateText, markRightToLeft } from "./bidi"
import { readTranslationAsset } from "./jsonAssets"
import { getDirection, getFallbackLanguage, isLanguageCode, type LanguageCode } from "./languages"

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof nb }
	}
}

const LANGUAGE_ALIASES: Record<string, LanguageCode> = { no: "nb", tl: "fil", ku: "ckb" }

/** Returns the first of the phone's preferred languages that the app has, or English. */
export function getDeviceLanguage(): LanguageCode {
	const codes = getLocales().flatMap((locale) => locale.languageCode ?? [])
	return codes.map((code) => LANGUAGE_ALIASES[code] ?? code).find(isLanguageCode) ?? "en"
}

export const i18n = createInstance()

function isRightToLeft(): boolean {
	return getDirection(i18n.language) === "rtl"
}

/** Prepares a name or phone number for display in the app's language. `t` does so for its values. */
export function embedText(text: string): string {
	return isRightToLeft() ? isolateText(text) : text
}

// The fallback languages are in the bytecode, so that `t` has texts from the first call.
const translationBackend: BackendModule = {
	type: "backend",
	init() {},
	read(code, _namespace, callback) {
		if (code === "nb") return callback(null, require("@/locales/nb.json"))
		if (code === "en") return callback(null, require("@/locales/en.json"))
		readTranslationAsset(code).then(
			(translations) => callback(null, translations),
			(error: Error) => callback(error, false),
		)
	},
}

const directionProcessor: PostProcessorModule = {
	type: "postProcessor",
	name: "direction",
	process: (text) => (isRightToLeft() ? markRightToLeft(text) : text),
}

void i18n
	.use(translationBackend)
	.use(directionProcessor)
	.use(initReactI18next)
	.init({
		lng: getFallbackLanguage(getDeviceLanguage()),
		fallbackLng: getFallbackLanguage,
		initAsync: false,
		postProcess: directionProcessor.name,
		// Replaces HTML escaping, which React Native would show as entities.
		interpolation: { escape: embedText },
		react: { useSuspense: false },
	})

/** Loads and shows the texts of `code`. If they cannot be read, the fallback language's are shown. */
export async function setLanguage(code: LanguageCode): Promise<void> {
	await i18n.changeLanguage(code)
}
