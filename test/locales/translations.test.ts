import "@/lib/pluralRules"
import { difference, pickBy, range, uniq } from "es-toolkit"
import { getFallbackLanguage, LANGUAGES } from "@/lib/languages"
import {
	PLURAL_SUFFIX_PATTERN,
	readAppCatalog,
	readNativeCatalog,
	readServerCatalog,
	removePluralSuffix,
	type Catalog,
} from "./catalogs"

const PARTS = [
	{ part: "app", readCatalog: readAppCatalog },
	{ part: "native", readCatalog: readNativeCatalog },
	{ part: "server", readCatalog: readServerCatalog },
]
const COUNT_PLACEHOLDER = "{{count}}"

function listExpectedKeys(source: Catalog, code: string) {
	const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions()
	const keys = Object.keys(source)
		.filter((key) => !key.startsWith("legal.") || getFallbackLanguage(code) === code)
		.flatMap((key) =>
			PLURAL_SUFFIX_PATTERN.test(key)
				? pluralCategories.map((category) => `${removePluralSuffix(key)}_${category}`)
				: key,
		)
	return uniq(keys)
}

/** Includes unbalanced braces. */
function listPlaceholders(text: string) {
	return uniq(text.match(/\{+[^{}]*\}*|\}+/g) ?? []).sort()
}

/** Lists the plural categories that stand for one number, which a text may then spell out. */
function listExactCategories(code: string) {
	const rules = new Intl.PluralRules(code)
	const categories = range(200).map((count) => rules.select(count))
	return categories.filter(
		(category) => categories.indexOf(category) === categories.lastIndexOf(category),
	)
}

function listPlaceholderErrors(source: Catalog, catalog: Catalog, code: string) {
	const exactCategories = listExactCategories(code)
	return Object.entries(catalog).flatMap(([key, text]) => {
		const sourceText = source[key.replace(PLURAL_SUFFIX_PATTERN, "_other")] ?? text
		const isCountOptional = exactCategories.some((category) => key.endsWith(`_${category}`))
		const [expected, actual] = [sourceText, text].map((value) =>
			difference(listPlaceholders(value), isCountOptional ? [COUNT_PLACEHOLDER] : []).join(" "),
		)
		return expected === actual ? [] : `${key}: expected [${expected}], found [${actual}]`
	})
}

describe.each(LANGUAGES)("$code", ({ code }) => {
	describe.each(PARTS)("$part", ({ readCatalog }) => {
		const source = readCatalog("nb")

		test("has every key and plural form", () => {
			const texts = pickBy(readCatalog(code), (text) => text.trim() !== "")

			expect(difference(listExpectedKeys(source, code), Object.keys(texts))).toEqual([])
		})

		test("has no extra key", () => {
			expect(difference(Object.keys(readCatalog(code)), listExpectedKeys(source, code))).toEqual([])
		})

		test("has the placeholders of the Bokmål texts", () => {
			expect(listPlaceholderErrors(source, readCatalog(code), code)).toEqual([])
		})
	})

	test("date formats contain only dayjs tokens, and words in brackets", () => {
		const invalidFormats = pickBy(
			readAppCatalog(code),
			(text, key) =>
				key.startsWith("dates.formats.") &&
				!/^(\[.*?\]|YYYY|M{1,4}|DD?|d{2,4}|HH?|mm|\P{L})+$/u.test(text),
		)

		expect(invalidFormats).toEqual({})
	})
})
