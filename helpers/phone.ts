import { parsePhoneNumberFromString } from "libphonenumber-js"
import { embedText } from "@/lib/i18n"

/** Returns `text` in E.164 format, or null if invalid. A number without a country code is Norwegian. */
export function normalizePhoneNumber(text: string): string | null {
	const phoneNumber = parsePhoneNumberFromString(text, "NO")
	return phoneNumber?.isValid() ? phoneNumber.number : null
}

/** For the value of a text field, which must not contain direction marks. */
export function formatPhoneInput(e164Number: string): string {
	const phoneNumber = parsePhoneNumberFromString(e164Number)
	if (!phoneNumber) return e164Number
	if (phoneNumber.countryCallingCode !== "47") return phoneNumber.formatInternational()
	return phoneNumber.formatNational()
}

export function formatPhoneNumber(e164Number: string): string {
	return embedText(formatPhoneInput(e164Number))
}
