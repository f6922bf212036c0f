import type { TFunction } from "i18next"
import { z } from "zod"
import { i18n } from "@/lib/i18n"
import type { CollectionDetails, CollectionInput } from "@/types/api"
import { formatDayMonth, formatTime } from "./dates"
import { normalizeDigits } from "./digits"
import { MAX_SUGGESTED_AMOUNT } from "./limits"
import { formatPhoneInput, formatPhoneNumber, normalizePhoneNumber } from "./phone"

const CURRENCY_NAME = /^(?:kr\.?|nok)|(?:kr\.?|kroner|nok)$/gi
// "1500" or "1.500", then an optional ",-" or ",00".
const WHOLE_AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[.,]\d{3})+)(?:[.,:](?:[-–—]+|0{1,2}))?$/
const SHORT_VIPPS_NUMBER = /^\d{4,6}$/

export interface CollectionFormValues {
	amount: string
	vippsNumber: string
}

/** Returns the whole kroner in `text`, or NaN if it is anything else. */
export function parseAmount(text: string): number {
	const match = WHOLE_AMOUNT.exec(normalizeDigits(text).replace(CURRENCY_NAME, ""))
	return Number(match?.[1]?.replace(/\D/g, ""))
}

/** Returns a short number as its digits, a phone number in E.164 format, or null if invalid. */
export function normalizeVippsNumber(text: string): string | null {
	const digits = normalizeDigits(text).replace(/^#/, "")
	return SHORT_VIPPS_NUMBER.test(digits) ? digits : normalizePhoneNumber(text)
}

/** Returns a warning for a user who has paid, or may have paid, to an earlier Vipps number. */
export function describeNumberChange(
	{ vippsNumber, numberChangedAt }: CollectionDetails,
	paidNumber: string | null,
	collectorName: string,
): string | null {
	if (!vippsNumber || !numberChangedAt || paidNumber === vippsNumber) return null
	if (paidNumber) {
		const number = formatPhoneNumber(paidNumber)
		return i18n.t("collections.paidToOldNumber", { number, name: collectorName })
	}
	return i18n.t("collections.numberChanged", {
		date: formatDayMonth(numberChangedAt),
		time: formatTime(numberChangedAt),
		name: collectorName,
	})
}

export function toCollectionFormValues({
	suggestedAmount,
	vippsNumber,
}: CollectionDetails): CollectionFormValues {
	return { amount: String(suggestedAmount), vippsNumber: formatPhoneInput(vippsNumber ?? "") }
}

/** Takes validated values. */
export function toCollectionInput({ amount, vippsNumber }: CollectionFormValues): CollectionInput {
	return { suggestedAmount: parseAmount(amount), vippsNumber: normalizeDigits(vippsNumber) }
}

export function buildCollectionSchema(
	t: TFunction,
): z.ZodType<CollectionFormValues, CollectionFormValues> {
	return z.object({
		amount: z.string().refine(
			(text) => {
				const amount = parseAmount(text)
				return amount >= 1 && amount <= MAX_SUGGESTED_AMOUNT
			},
			t("collections.amountInvalid", { maxAmount: MAX_SUGGESTED_AMOUNT }),
		),
		vippsNumber: z
			.string()
			.refine((text) => normalizeVippsNumber(text) !== null, t("collections.numberInvalid")),
	})
}
