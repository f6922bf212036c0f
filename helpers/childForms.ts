import type { TFunction } from "i18next"
import { z } from "zod"
import { dayjs } from "@/lib/dayjs"
import type { ChildInput } from "@/types/api"
import { formatIsoDate } from "./dates"
import { normalizeDigits } from "./digits"
import { GUARDIAN_CODE_LENGTH, isGuardianCode } from "./inviteCodes"
import { MAX_NAME_LENGTH } from "./limits"
import { buildRequiredTextSchema } from "./validation"

const MAX_AGE_YEARS = 20
const SCHOOL_STARTING_AGE = 6
const TYPICAL_KINDERGARTEN_AGE = 3

export interface ChildFormValues {
	firstName: string
	lastName: string
	birthDate: Date | null
}

export type ChildDetails = Pick<ChildInput, "firstName" | "lastName" | "birthDate">

export function getEarliestBirthDate(): Date {
	return dayjs().subtract(MAX_AGE_YEARS, "year").startOf("year").toDate()
}

/** Returns a birth date that is typical for `grade`, which is null in a kindergarten. */
export function estimateBirthDate(grade: number | null): Date {
	const age = grade === null ? TYPICAL_KINDERGARTEN_AGE : SCHOOL_STARTING_AGE + grade - 1
	return dayjs().subtract(age, "year").startOf("month").toDate()
}

export function buildChildSchema(t: TFunction): z.ZodType<ChildDetails, ChildFormValues> {
	const birthDateSchema = z
		.date(t("children.form.birthDateRequired"))
		.refine((date) => !dayjs().isBefore(date, "day"), t("children.form.birthDateInFuture"))
		.min(getEarliestBirthDate(), t("children.form.birthDateTooOld", { maxAge: MAX_AGE_YEARS }))

	return z.object({
		firstName: buildRequiredTextSchema(t, MAX_NAME_LENGTH),
		lastName: buildRequiredTextSchema(t, MAX_NAME_LENGTH),
		birthDate: z.date().nullable().pipe(birthDateSchema).transform(formatIsoDate),
	})
}

export function buildInviteCodeSchema(
	t: TFunction,
	isRequired: boolean,
): z.ZodType<{ code: string }, { code: string }> {
	return z.object({
		code: z
			.string()
			.transform((text) => normalizeDigits(text).replace(/\D/g, ""))
			.refine(
				(code) => !isRequired || isGuardianCode(code),
				t("children.received.codeLength", { length: GUARDIAN_CODE_LENGTH }),
			),
	})
}
