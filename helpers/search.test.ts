import { matchesSearch } from "./search"

test.each([
	["bjorn", "Bjørn"],
	["øy", "Øyvind"],
	["lukasz", "Łukasz"],
	["ingga", "Iŋggá"],
	["nguyen", "Nguyễn"],
	[" HANSEN  kari ", "Kari Hansen"],
	["100%", "100% dugnad"],
])("the query %j matches %j", (query, text) => {
	expect(matchesSearch(text, query)).toBe(true)
})

test.each(["kari olsen", "%", "_", ".*"])("the query %j does not match Kari Hansen", (query) => {
	expect(matchesSearch("Kari Hansen", query)).toBe(false)
})
