import { parsePhoneNumberFromString } from "libphonenumber-js"
import { embedText } from "@/lib/i18n"

const NORWEGIAN_MOBILE_PATTERN = /^\+47([49]\d\d)(\d\d)(\d\d\d)$/
const NO_BREAK_SPACE = "\u00A0"

/** Returns `text` in E.164 format, or null if invalid. A number without a country code is Norwegian. */
export function normalizePhoneNumber(text: string): string | null {
	const phoneNumber = parsePhoneNumberFromString(text, "NO")
	return phoneNumber?.isValid() ? phoneNumber.number : null
}

/** For the value of a text field, which must not contain direction marks. */
export function formatPhoneInput(e164Number: string): string {
	// Norwegians group a mobile number as "912 34 567". libphonenumber groups it like a landline.
	const mobileGroups = NORWEGIAN_MOBILE_PATTERN.exec(e164Number)?.slice(1)
	if (mobileGroups) return mobileGroups.join(" ")

	const phoneNumber = parsePhoneNumberFromString(e164Number)
	if (!phoneNumber) return e164Number
	if (phoneNumber.countryCallingCode !== "47") return phoneNumber.formatInternational()
	return phoneNumber.formatNational()
}

/** For display. The number is never split across lines. */
export function formatPhoneNumber(e164Number: string): string {
	return embedText(formatPhoneInput(e164Number).replaceAll(" ", NO_BREAK_SPACE))
}
