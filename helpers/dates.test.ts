import { setLanguage } from "@/lib/i18n"
import {
	countDaysFromToday,
	formatDateTimeRange,
	formatIsoDate,
	formatListTimestamp,
	formatRelativeTime,
	formatShortDate,
	formatWeekdayTime,
} from "./dates"

beforeEach(async () => {
	await setLanguage("nb")
	jest.useFakeTimers({ now: new Date("2027-01-10T12:00:00+01:00") })
})

afterEach(() => {
	jest.useRealTimers()
})

test.each([
	["2027-01-16T13:00:00Z", "Lørdag 16. januar kl. 11.00–14.00"],
	["2027-01-17T13:00:00Z", "Lørdag 16. januar kl. 11.00 – søndag 17. januar kl. 14.00"],
])("formats a range that ends at %s as %s", (end, expected) => {
	expect(formatDateTimeRange("2027-01-16T10:00:00Z", end)).toBe(expected)
})

test.each([
	["2027-01-16", "lør. 16. jan."],
	["2019-08-27", "tir. 27. aug. 2019"],
])("formats the short date %s as %s", (date, expected) => {
	expect(formatShortDate(date)).toBe(expected)
})

test.each([
	["2027-01-10T12:03", "Akkurat nå"],
	["2027-01-10T10:00", "For 2 timer siden"],
	["2027-01-09T23:59", "I går"],
	["2027-01-03T10:00", "3. januar"],
])("formats the relative time %s as %s", (date, expected) => {
	expect(formatRelativeTime(date)).toBe(expected)
})

test.each([
	["2027-01-10T07:31", "07.31"],
	["2027-01-09T07:31", "I går"],
	["2027-01-08T07:31", "fredag"],
	["2027-01-03T07:31", "3. jan."],
])("formats the list timestamp %s as %s", (date, expected) => {
	expect(formatListTimestamp(date)).toBe(expected)
})

test("follows the app's language", async () => {
	await setLanguage("en")

	expect(formatWeekdayTime("2027-01-13T18:00")).toBe("Wednesday at 18:00")
})

test.each(["ru", "uk"] as const)("abbreviates the weekday to two letters in %s", async (code) => {
	await setLanguage(code)

	expect(formatShortDate("2027-01-16")).toMatch(/^сб, 16 /)
})

test("keeps the local day of a date picked just after midnight", () => {
	expect(formatIsoDate(new Date("2019-08-27T00:15:00+02:00"))).toBe("2019-08-27")
})

test("counts the 23-hour day at the start of daylight saving as one day", () => {
	jest.setSystemTime(new Date("2027-03-28T12:00:00+02:00"))

	expect(countDaysFromToday("2027-03-29T00:30")).toBe(1)
})
