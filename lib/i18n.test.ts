import { formatPhoneNumber } from "@/helpers/phone"
import en from "@/locales/en.json"
import nb from "@/locales/nb.json"
import { getDeviceLanguage, i18n, setLanguage } from "./i18n"
import { readTranslationAsset } from "./jsonAssets"
import { LANGUAGES } from "./languages"

beforeEach(() => setLanguage("nb"))

test("loads no language before it is selected", () => {
	jest.isolateModules(() => {
		expect(Object.keys(require("./i18n").i18n.store.data)).toEqual(["nb"])
	})
})

test("shows English when a language's asset cannot be read", async () => {
	jest.mocked(readTranslationAsset).mockRejectedValueOnce(new Error("The disk is full."))

	await setLanguage("sq")

	expect(i18n.t("common.back")).toBe("Back")
})

test.each([
	["nn", nb],
	["se", nb],
	["pl", en],
	["ar", en],
] as const)("shows the legal texts of the fallback language in %s", async (code, expected) => {
	await setLanguage(code)

	expect(i18n.t("legal.privacy.data.text")).toBe(expected.legal.privacy.data.text)
})

test.each([
	["pl", [1, 2, 5, 22], ["one", "few", "many", "few"]],
	["se", [1, 2, 3], ["one", "two", "other"]],
] as const)("selects the %s plural forms for %j", async (code, counts, expectedForms) => {
	await setLanguage(code)
	for (const form of expectedForms) {
		i18n.addResource(code, "translation", `dates.hoursAgo_${form}`, form)
	}

	expect(counts.map((count) => i18n.t("dates.hoursAgo", { count }))).toEqual(expectedForms)
})

test("has plural rules for every language without the engine's", () => {
	const codes = LANGUAGES.map(({ code }) => code)

	expect(Intl.PluralRules).toHaveProperty("polyfilled", true)
	expect(codes.map((code) => new Intl.PluralRules(code).resolvedOptions().locale)).toEqual(codes)
})

test("keeps a right-to-left sentence and the Latin names in it in order", async () => {
	await setLanguage("ar")
	i18n.addResource("ar", "translation", "common.list", "{{leading}} و{{last}}")

	expect(i18n.t("common.list", { leading: "3A Solbakken", last: "Emma" })).toBe(
		"\u200F\u20683A Solbakken\u2069 وEmma",
	)
})

test.each([
	["ar", "\u2068+48\u00A0512\u00A0345\u00A0678\u2069"],
	["pl", "+48\u00A0512\u00A0345\u00A0678"],
] as const)("shows a phone number left-to-right in %s", async (code, expected) => {
	await setLanguage(code)

	expect(formatPhoneNumber("+48512345678")).toBe(expected)
})

test.each(["{{count}}", "$t(common.back)", "<b>x</b>", "$&", "a\nb"])(
	"shows the interpolated value %j as typed",
	(label) => {
		expect(i18n.t("common.labelWithCount", { label, count: 2 })).toBe(`${label}, 2 nye`)
	},
)

test("selects the singular form for a count of 1", () => {
	expect(i18n.t("common.labelWithCount", { label: "Meldinger", count: 1 })).toBe("Meldinger, 1 ny")
})

test.each([
	[["no"], "nb"],
	[["nn", "en"], "nn"],
	[["se"], "se"],
	[["tl"], "fil"],
	[["ku"], "ckb"],
	[["en", "nb"], "en"],
	[["ja", "nb"], "nb"],
	[["ja", null], "en"],
])("maps the device languages %j to %s", (codes, expected) => {
	const { getLocales } = jest.requireMock("expo-localization")
	getLocales.mockReturnValueOnce(codes.map((languageCode) => ({ languageCode })))

	expect(getDeviceLanguage()).toBe(expected)
})
