import { normalizePhoneNumber } from "./phone"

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
