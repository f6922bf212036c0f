import { setLanguage } from "@/lib/i18n"
import { buildEvent } from "@/test/factories/events"
import { formatDeadline, formatEventRange, formatShift } from "./eventDates"

beforeEach(async () => {
	await setLanguage("nb")
	jest.useFakeTimers({ now: new Date("2027-01-10T22:30:00Z") })
})
afterEach(() => jest.useRealTimers())

test.each([
	["2027-01-09", "Svarfristen er ute"],
	["2027-01-10", "Svar i dag"],
	["2027-01-14", "Svar innen torsdag"],
	["2027-01-17", "Svar innen 17. januar"],
])("the deadline %s is shown as %s", (deadline, expected) => {
	expect(formatDeadline(deadline)).toBe(expected)
})

test.each([
	["2027-05-17", "Man. 17. mai, hele dagen"],
	["2027-05-18", "Man. 17. mai – tir. 18. mai"],
])("an all-day event until %s has no time of day", (last, expected) => {
	expect(formatEventRange(buildEvent({ allDayDates: { first: "2027-05-17", last } }))).toBe(
		expected,
	)
})

test.each([
	["2027-05-17", "12.00–13.00"],
	["2027-05-18", "Mandag 17. mai kl. 12.00–13.00"],
])("a shift in an event until %s is shown as %s", (last, expected) => {
	const event = buildEvent({ allDayDates: { first: "2027-05-17", last } })

	expect(formatShift({ start: "2027-05-17T10:00:00Z", end: "2027-05-17T11:00:00Z" }, event)).toBe(
		expected,
	)
})
