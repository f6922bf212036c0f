import { formatPhoneInput, formatPhoneNumber, normalizePhoneNumber } from "./phone"

test.each([
	["912 34 567", "+4791234567"],
	["0047 91234567", "+4791234567"],
	["4791234567", "+4791234567"],
	["47123456", "+4747123456"],
	["+48 512 345 678", "+48512345678"],
	["9123456", null],
])("normalizes %s to %s", (text, expectedNumber) => {
	expect(normalizePhoneNumber(text)).toBe(expectedNumber)
})

test.each([
	["+4790640576", "906 40 576"],
	["+4740000000", "400 00 000"],
	["+4722334455", "22 33 44 55"],
	["+48512345678", "+48 512 345 678"],
])("formats %s as %s", (number, expectedText) => {
	expect(formatPhoneInput(number)).toBe(expectedText)
})

test("a displayed number has no-break spaces", () => {
	expect(formatPhoneNumber("+4790640576")).toBe("906\u00A040\u00A0576")
})
