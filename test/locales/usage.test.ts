import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { difference, escapeRegExp, uniq } from "es-toolkit"
import { LANGUAGES } from "@/lib/languages"
import { readAppCatalog, removePluralSuffix } from "./catalogs"

const APP_DIRECTORIES = "components contexts helpers hooks lib navigation screens services types"
const CLIENT_ERROR_CODES = ["network", "unknown"]

function readSource(directory: string, filePattern: RegExp) {
	return readdirSync(directory, { recursive: true, encoding: "utf8" })
		.filter((file) => filePattern.test(file))
		.map((file) => readFileSync(path.join(directory, file), "utf8"))
		.join("\n")
}

function listMatches(source: string, pattern: RegExp) {
	return uniq([...source.matchAll(pattern)].map((match) => match[1]!))
}

/** Turns `events.rsvp.${answer}Label` into a pattern that captures `answer`. */
function buildKeyPattern(template: string) {
	return new RegExp(
		`^${template
			.split(/\$\{.+?\}/)
			.map(escapeRegExp)
			.join("(.+)")}$`,
	)
}

const keys = uniq(Object.keys(readAppCatalog("nb")).map(removePluralSuffix))
const errorKeys = keys.filter((key) => key.startsWith("errors."))

test("the app uses every key", () => {
	const source = APP_DIRECTORIES.split(" ")
		.map((directory) => readSource(directory, /^[^.]+\.tsx?$/))
		.join("\n")
	const literals = new Set(listMatches(source, /"([\w.]+)"/g))
	const names = new Set([...literals, ...listMatches(source, /\b(\w+)\??:/g)])
	const patterns = listMatches(source, /`(\w+\.[\w.]*\$\{[^`]+)`/g).map(buildKeyPattern)
	// A template produces a key if each substituted value is a string or property name in the source.
	const matchesTemplate = (key: string) =>
		patterns.some((pattern) =>
			pattern
				.exec(key)
				?.slice(1)
				.every((value) => names.has(value)),
		)

	const unusedKeys = difference(keys, errorKeys).filter(
		(key) => !literals.has(key) && !matchesTemplate(key),
	)

	expect(unusedKeys).toEqual([])
})

test("the error texts are exactly those of the server's and the client's error codes", () => {
	const serverCodes = listMatches(
		readSource("server/ransel", /\.py$/),
		/(?:ApiError|BusinessRuleError|__init__)\(\s*(?:[\w.]+,\s*)?"(\w+)",/g,
	)
	const expectedKeys = [...serverCodes, ...CLIENT_ERROR_CODES].map((code) => `errors.${code}`)

	expect([...errorKeys].sort()).toEqual(expectedKeys.sort())
})

test("app.json declares every language", () => {
	const { locales, plugins } = require("@/app.json").expo
	const codes = LANGUAGES.map(({ code }) => code)

	expect(Object.keys(locales)).toEqual(codes)
	expect(plugins).toContainEqual(["expo-localization", { supportedLocales: codes }])
})
