import dayjs from "dayjs"
import { range } from "es-toolkit"
import { i18n } from "./i18n"
import { getLanguage, type LanguageCode } from "./languages"

// Functions, so that only the active language's module is evaluated.
const LOCALE_LOADERS: Record<LanguageCode, () => ILocale> = {
	ar: () => require("dayjs/locale/ar"),
	bs: () => require("dayjs/locale/bs"),
	ckb: () => require("dayjs/locale/ku").default,
	de: () => require("dayjs/locale/de"),
	en: () => require("dayjs/locale/en"),
	es: () => require("dayjs/locale/es"),
	fa: () => require("dayjs/locale/fa"),
	fil: () => require("dayjs/locale/tl-ph"),
	lt: () => require("dayjs/locale/lt"),
	nb: () => ({
		...require("dayjs/locale/nb"),
		weekdaysShort: ["søn.", "man.", "tir.", "ons.", "tor.", "fre.", "lør."],
	}),
	nn: () => require("dayjs/locale/nn"),
	pl: () => require("dayjs/locale/pl"),
	ps: () => require("./dayjsLocales/ps.json"),
	ro: () => require("dayjs/locale/ro"),
	ru: () => require("dayjs/locale/ru"),
	se: () => require("dayjs/locale/se"),
	so: () => require("./dayjsLocales/so.json"),
	sq: () => require("dayjs/locale/sq"),
	ta: () => ({
		...require("dayjs/locale/ta"),
		monthsShort: "ஜன. பிப். மார். ஏப். மே ஜூன் ஜூலை ஆக. செப். அக். நவ. டிச.".split(" "),
	}),
	th: () => require("dayjs/locale/th"),
	ti: () => require("./dayjsLocales/ti.json"),
	tr: () => require("dayjs/locale/tr"),
	uk: () => require("dayjs/locale/uk"),
	ur: () => require("dayjs/locale/ur"),
	vi: () => ({
		...require("dayjs/locale/vi"),
		monthsShort: range(1, 13).map((month) => `thg ${month}`),
	}),
}

/** dayjs has only the Gregorian calendar, and Latin digits without its preParsePostFormat plugin. */
function setLocale(language: string): void {
	const { code } = getLanguage(language)
	dayjs.locale({ ...LOCALE_LOADERS[code](), name: code, weekStart: 1 })
}

setLocale(i18n.language)
i18n.on("languageChanged", setLocale)

export { dayjs }
