import { buildSchoolRecord } from "@/test/factories/schools"
import { buildSchoolIndex, searchSchools } from "./schoolSearch"

/** Each label is "name/municipality". */
function searchLabels(labels: string[], query: string) {
	const schools = labels.map((label) => {
		const [name, municipality] = label.split("/")
		return buildSchoolRecord({ name, municipality })
	})
	return searchSchools(buildSchoolIndex(schools), query)?.map(
		({ name, municipality }) => `${name}/${municipality}`,
	)
}

test.each(["", "s", " s ", "s."])("does not search for the short query %j", (query) => {
	expect(searchSchools(buildSchoolIndex([buildSchoolRecord()]), query)).toBeNull()
})

test("ranks the first word, a prefix, a later word, a municipality prefix, then an infix", () => {
	const expected = [
		"Berg barneskole/Oslo",
		"Bergtun skole/Oslo",
		"Nedre Berg skole/Oslo",
		"Lia skole/Bergen",
		"Solberg skole/Oslo",
	]

	expect(searchLabels([...expected].reverse(), "berg")).toEqual(expected)
})

test("ranks the shorter of two equal matches first", () => {
	expect(searchLabels(["Lia barne- og ungdomsskole/Oslo", "Lia skole/Oslo"], "lia")?.[0]).toBe(
		"Lia skole/Oslo",
	)
})

test("ranks the name Ås above the company suffix AS", () => {
	expect(searchLabels(["Skole AS/Oslo", "Ås skole/Oslo"], "ås")?.[0]).toBe("Ås skole/Oslo")
})

test("ranks a whole municipality name above a prefix of a later word", () => {
	const expected = ["Stemvegen barneskole/Sola", "Øvre Solås skole/Oslo"]

	expect(searchLabels([...expected].reverse(), "sola")).toEqual(expected)
})

test.each(["solbakken bodø", "bodø solbakken", "Solbakken skole, Bodø"])(
	"%j tells schools with the same name apart",
	(query) => {
		expect(searchLabels(["Solbakken skole/Oslo", "Solbakken skole/Bodø"], query)).toEqual([
			"Solbakken skole/Bodø",
		])
	},
)

test.each([
	["bjornasen", "Bjørnåsen skole/Oslo"],
	["  BJØRNÅSEN  ", "Bjørnåsen skole/Oslo"],
	["st.olav", "St. Olav skole/Oslo"],
	["nord lia", "Nord-Lia skole/Oslo"],
	["fjelltun skole", "Fjelltun skule/Voss"],
])("%j finds %j", (query, label) => {
	expect(searchLabels([label, "Annen skole/Bodø"], query)).toEqual([label])
})
