import { buildExcerpt, buildSearchIndex, filterSearchIndex } from "./searchIndex"

const index = buildSearchIndex(["Husk skøyter og hjelm", "100 % ull", "lag_1"], (text) => text)

function formatExcerpt(text: string, query: string) {
	return buildExcerpt(text, query)
		.map((word) => (word.isMatch ? `[${word.text}]` : word.text))
		.join(" ")
}

test.each([
	["HJELM  skoyt", ["Husk skøyter og hjelm"]],
	["hjelm ull", []],
	["%", ["100 % ull"]],
	["_", ["lag_1"]],
	[".*", []],
	[" ", []],
])("the query %j finds %j", (query, expectedItems) => {
	expect(filterSearchIndex(index, query).map(({ item }) => item)).toEqual(expectedItems)
})

test("an excerpt marks each matching word as it was typed", () => {
	expect(formatExcerpt("Husk Skøyter\nog hjelm.", "hjelm skoyt")).toBe("Husk [Skøyter] og [hjelm.]")
})

test("an excerpt of a long text starts just before the match", () => {
	const text = `${"innledning ".repeat(100)}blåbær${" slutt".repeat(100)}`

	expect(formatExcerpt(text, "blabaer")).toMatch(/^… innledning innledning \[blåbær\]( slutt)+ …$/)
})
