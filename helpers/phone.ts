import { parsePhoneNumberFromString } from "libphonenumber-js"

/** Returns `text` in E.164 format, or null if invalid. A number without a country code is Norwegian. */
export function normalizePhoneNumber(text: string): string | null {
	const phoneNumber = parsePhoneNumberFromString(text, "NO")
	return phoneNumber?.isValid() ? phoneNumber.number : null
}

export function formatPhoneNumber(e164Number: string): string {
	const phoneNumber = parsePhoneNumberFromString(e164Number)
	if (!phoneNumber) return e164Number
	if (phoneNumber.countryCallingCode !== "47") return phoneNumber.formatInternational()
	return phoneNumber.formatNational()
}
