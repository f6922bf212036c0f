import type { TFunction } from "i18next"
import { z } from "zod"
import type { ProfileEntity, ProfileUpdate } from "@/types/api"
import { MAX_NAME_LENGTH } from "./limits"
import { formatPhoneInput, normalizePhoneNumber } from "./phone"
import { buildPhoneSchema, buildRequiredTextSchema, buildTextSchema } from "./validation"

// Unlike `z.email()`, this accepts æ, ø and å. The server does the full validation.
const OPTIONAL_EMAIL_PATTERN = /^([^\s@]+@[^\s@]+\.[^\s@]+)?$/

export type ProfileFormValues = Record<
	"firstName" | "lastName" | "phone" | "email" | "address",
	string
>

export function buildProfileSchema(t: TFunction): z.ZodType<ProfileFormValues, ProfileFormValues> {
	return z.object({
		firstName: buildRequiredTextSchema(t, MAX_NAME_LENGTH),
		lastName: buildRequiredTextSchema(t, MAX_NAME_LENGTH),
		phone: buildPhoneSchema(t),
		email: buildTextSchema(t, MAX_NAME_LENGTH).regex(OPTIONAL_EMAIL_PATTERN, t("validation.email")),
		address: buildTextSchema(t, MAX_NAME_LENGTH),
	})
}

export function buildProfileFormValues(profile: ProfileEntity): ProfileFormValues {
	return {
		firstName: profile.firstName,
		lastName: profile.lastName,
		phone: formatPhoneInput(profile.phone ?? ""),
		email: profile.email ?? "",
		address: profile.address ?? "",
	}
}

export function buildProfileUpdate(values: ProfileFormValues): ProfileUpdate {
	return {
		...values,
		phone: normalizePhoneNumber(values.phone),
		email: values.email || null,
		address: values.address || null,
	}
}
