import { dayjs } from "./dayjs"
import { setLanguage } from "./i18n"
import { LANGUAGES } from "./languages"

describe.each(LANGUAGES)("$code", ({ code }) => {
	beforeAll(() => setLanguage(code))

	test("writes Gregorian dates with Latin digits", () => {
		expect(dayjs.locale()).toBe(code)
		expect(dayjs("2027-05-17").format("D MMMM YYYY")).toMatch(/^17 .+ 2027$/)
	})

	test("starts the week on Monday", () => {
		expect(dayjs("2027-05-23").startOf("week").format("YYYY-MM-DD")).toBe("2027-05-17")
	})
})

test.each([
	["ckb", "دووشەممە ئایار"],
	["en", "Monday May"],
	["fil", "Lunes Mayo"],
	["ps", "دوشنبه مۍ"],
	["so", "Isniin Maayo"],
	["ti", "ሰኑይ ግንቦት"],
] as const)("names weekdays and months in %s", async (code, expected) => {
	await setLanguage(code)

	expect(dayjs("2027-05-17").format("dddd MMMM")).toBe(expected)
})
