import type { TFunction } from "i18next"
import { z } from "zod"
import { normalizePhoneNumber } from "./phone"

export function buildTextSchema(t: TFunction, maxLength: number): z.ZodString {
	return z.string().trim().max(maxLength, t("validation.tooLong", { maxLength }))
}

export function buildRequiredTextSchema(t: TFunction, maxLength: number): z.ZodString {
	return buildTextSchema(t, maxLength).min(1, t("validation.required"))
}

export function buildPhoneSchema(t: TFunction): z.ZodString {
	return z
		.string()
		.trim()
		.min(1, t("validation.required"))
		.refine((text) => normalizePhoneNumber(text) !== null, t("validation.phone"))
}
