import { formatNames, getInitials, sortByName } from "./names"

test("sorts names in Norwegian alphabetical order", () => {
	const sortedNames = sortByName(["Åse", "Øyvind", "Ærle", "Zara", "Anne", "Ánte"], (name) => name)

	expect(sortedNames).toEqual(["Anne", "Ánte", "Zara", "Ærle", "Øyvind", "Åse"])
})

test.each([
	["Marte Lie Haugen", "MH"],
	[" øyvind ", "Ø"],
	["A\u0301ilu Gaup", "ÁG"],
	["🙂 Hansen", "🙂H"],
	["", ""],
])("abbreviates %j to %j", (name, expected) => {
	expect(getInitials(name)).toBe(expected)
})

test.each([
	[[], ""],
	[["Emma"], "Emma"],
	[["Emma", "Jonas"], "Emma og Jonas"],
	[["Emma", "Jonas", "Ida"], "Emma, Jonas og Ida"],
])("joins %j as %j", (names, expected) => {
	expect(formatNames(names)).toBe(expected)
})
