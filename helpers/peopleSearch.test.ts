import { buildPerson } from "@/test/factories/people"
import { getFullName } from "./names"
import { buildPeopleIndex, searchPeople } from "./peopleSearch"

function searchNames(names: string[], query: string) {
	const people = names.map((name) => {
		const [firstName, lastName] = name.split(" ")
		return buildPerson({ firstName, lastName })
	})
	return searchPeople(buildPeopleIndex(people), query).map(getFullName)
}

test("ranks whole words, then the start of the name, the start of a word and a substring", () => {
	const names = ["Emilie Aas", "Anne Lie", "Line Foss", "Wang Li", "Per Olsen"]

	expect(searchNames(names, "li")).toEqual(["Wang Li", "Line Foss", "Anne Lie", "Emilie Aas"])
})

test("ignores case, diacritics, extra spaces and word order", () => {
	expect(searchNames(["Bjørn Ås", "Bjørn Vik"], "  AS  bjorn ")).toEqual(["Bjørn Ås"])
})

test.each(["", " ", "%", "_", ".*"])("finds no person for %j", (query) => {
	expect(searchNames(["Kari Hansen"], query)).toEqual([])
})
