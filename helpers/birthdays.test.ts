import { setLanguage } from "@/lib/i18n"
import {
	countDaysUntilBirthday,
	formatBirthday,
	formatBirthdayHeadline,
	isBirthdayUpcoming,
} from "./birthdays"

function setToday(date: string) {
	jest.useFakeTimers({ now: new Date(`${date}T23:30:00`) })
}

beforeEach(() => setLanguage("nb"))

afterEach(() => {
	jest.useRealTimers()
})

test.each([
	{ day: 29, month: 2, today: "2027-02-22", expected: true },
	{ day: 2, month: 1, today: "2026-12-28", expected: true },
	{ day: 10, month: 1, today: "2027-01-10", expected: true },
	{ day: 17, month: 1, today: "2027-01-10", expected: true },
	{ day: 18, month: 1, today: "2027-01-10", expected: false },
	{ day: 9, month: 1, today: "2027-01-10", expected: false },
])("the badge for $day/$month on $today is $expected", ({ today, expected, ...birthday }) => {
	setToday(today)

	expect(isBirthdayUpcoming(birthday)).toBe(expected)
})

test("counts whole days across the change to daylight saving time", () => {
	setToday("2027-03-25")

	expect(countDaysUntilBirthday({ day: 30, month: 3 })).toBe(5)
})

test("shows 29 February as such in a common year", () => {
	setToday("2027-01-10")

	expect(formatBirthday({ day: 29, month: 2 })).toBe("29. februar")
})

test.each([
	[10, "Áilu har bursdag i dag"],
	[11, "Áilu har bursdag i morgen"],
	[14, "Áilu har bursdag på torsdag"],
	[17, "Áilu har bursdag om en uke"],
])("announces a birthday on %i January as %s", (day, expected) => {
	setToday("2027-01-10")

	expect(formatBirthdayHeadline("Áilu", { day, month: 1 })).toBe(expected)
})
