import { i18n } from "@/lib/i18n"
import { buildChildSchema, buildInviteCodeSchema, type ChildFormValues } from "./childForms"

function parseChild(values: Partial<ChildFormValues>) {
	const defaults = { firstName: "Emma", lastName: "Solheim", birthDate: new Date("2019-08-27") }
	return buildChildSchema(i18n.t).safeParse({ ...defaults, ...values })
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T08:00+01:00") }))
afterEach(() => jest.useRealTimers())

test.each([
	["2019-08-27T00:15+02:00", "2019-08-27"],
	["2019-08-27T23:45+02:00", "2019-08-27"],
	["2027-01-10T12:00+01:00", "2027-01-10"],
])("a birth date picked at %s is stored as %s", (pickedTime, expected) => {
	expect(parseChild({ birthDate: new Date(pickedTime) }).data?.birthDate).toBe(expected)
})

test("names are trimmed", () => {
	expect(parseChild({ firstName: " Emma Sofie " }).data?.firstName).toBe("Emma Sofie")
})

test.each([
	["firstName", "Dette feltet må fylles ut", "  "],
	["lastName", "Teksten kan ha maks 200 tegn", "a".repeat(201)],
	["birthDate", "Velg fødselsdato.", null],
	["birthDate", "Fødselsdatoen kan ikke være fram i tid.", new Date("2027-01-11T00:15+01:00")],
	["birthDate", "Sjekk årstallet. Barnet kan være høyst 20 år.", new Date("1987-08-27")],
])("%s is rejected with: %s", (field, message, value) => {
	expect(parseChild({ [field]: value }).error?.issues).toMatchObject([{ path: [field], message }])
})

test("an invite code may contain spaces", () => {
	expect(buildInviteCodeSchema(i18n.t, true).parse({ code: " 012 345" })).toEqual({
		code: "012345",
	})
})

test("an invite code with five digits is rejected", () => {
	const { error } = buildInviteCodeSchema(i18n.t, true).safeParse({ code: "12345" })

	expect(error?.issues).toMatchObject([{ message: "Koden har 6 siffer." }])
})
