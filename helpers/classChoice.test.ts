import { i18n } from "@/lib/i18n"
import { buildClassSummary } from "@/test/factories/classes"
import { buildSchoolRecord } from "@/test/factories/schools"
import {
	ALL_GRADES,
	buildClassChoiceSchema,
	getUpcomingSchoolYear,
	listClassNameOptions,
	listSchoolGrades,
	type ClassChoiceValues,
} from "./classChoice"

function parseChoice(values: Partial<ClassChoiceValues>) {
	const defaults = { schoolYear: 2026, grade: 3, className: "A" }
	return buildClassChoiceSchema(i18n.t, "school", true).safeParse({ ...defaults, ...values })
}

afterEach(() => jest.useRealTimers())

test.each([
	["2027-03-31T23:59", null],
	["2027-04-01T00:00", 2027],
	["2027-07-31T23:59", 2027],
	["2027-08-01T00:00", null],
])("at %s the upcoming school year is %s", (now, expected) => {
	jest.useFakeTimers({ now: new Date(now) })

	expect(getUpcomingSchoolYear()).toBe(expected)
})

test.each([
	[8, 10, [8, 9, 10]],
	[null, null, ALL_GRADES],
	[7, 1, ALL_GRADES],
])("the register's range %s to %s gives the grades %j", (minGrade, maxGrade, expected) => {
	expect(listSchoolGrades(buildSchoolRecord({ minGrade, maxGrade }))).toEqual(expected)
})

test("a department that is both a class and in the register is listed once", () => {
	const school = buildSchoolRecord({ kind: "kindergarten", departments: ["Tyttebær", "blåbær"] })
	const department = buildClassSummary({ grade: null, name: "Blåbær" })

	const options = listClassNameOptions(school, [{ ...department, requiresApproval: true }], null)

	expect(options).toMatchObject([
		{ name: "Blåbær", requiresApproval: true },
		{ name: "Tyttebær", requiresApproval: false },
	])
})

test.each(["3a", "3 A", "A", "Rød", "3-4", ""])("%j is a class name in grade 3", (className) => {
	expect(parseChoice({ className }).data?.className).toBe(className)
})

test.each([
	["schoolYear", null, "Velg skoleår."],
	["grade", null, "Velg trinn."],
	["className", null, "Velg en klasse, eller skriv inn bokstaven."],
	["className", "4B", "Tallet passer ikke med trinnet du valgte."],
])("%s %j is rejected", (field, value, message) => {
	expect(parseChoice({ [field]: value }).error?.issues).toMatchObject([{ path: [field], message }])
})

test("a kindergarten requires no grade", () => {
	const choice = { schoolYear: null, grade: null, className: "Blåbær" }

	expect(buildClassChoiceSchema(i18n.t, "kindergarten", false).parse(choice)).toEqual(choice)
})
