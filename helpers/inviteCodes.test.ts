import { i18n } from "@/lib/i18n"
import { buildInviteCodeSchema } from "./childForms"
import { buildAnyInviteCodeSchema, parseInviteLink } from "./inviteCodes"

const schema = buildAnyInviteCodeSchema(i18n.t)

test.each([
	["bcdf ghjk", "BCDFGHJK"],
	[" Bcdf-Ghjk.\n", "BCDFGHJK"],
	["123 456", "123456"],
])("%j is the code %s", (text, expectedCode) => {
	expect(schema.parse({ code: text })).toEqual({ code: expectedCode })
})

test.each(["", "BCDF GHJ", "12345", "BCDF 1234"])("%j is not a code", (text) => {
	expect(schema.safeParse({ code: text }).error?.issues).toMatchObject([
		{ message: "Koden må ha åtte bokstaver eller seks siffer." },
	])
})

test.each([
	["ransel://join?code=BCDFGHJK", "BCDFGHJK"],
	["ransel://auth?code=BCDFGHJK", null],
	["ransel://events/1", null],
])("the class code in %s is %s", (url, expectedCode) => {
	expect(parseInviteLink(url)).toBe(expectedCode)
})

test.each(["١٢٣ ٤٥٦", "۱۲۳۴۵۶"])("both code fields read %s as ASCII digits", (code) => {
	expect(schema.parse({ code })).toEqual({ code: "123456" })
	expect(buildInviteCodeSchema(i18n.t, true).parse({ code })).toEqual({ code: "123456" })
})
