import type { TFunction } from "i18next"
import { z } from "zod"
import { normalizeDigits } from "./digits"

export const GUARDIAN_CODE_LENGTH = 6

const CLASS_CODE_PATTERN = /^[A-Z]{8}$/
const GUARDIAN_CODE_PATTERN = new RegExp(`^\\d{${GUARDIAN_CODE_LENGTH}}$`)
const INVITE_LINK_PATTERN = /\/join\?code=(\w+)/

export function isGuardianCode(code: string): boolean {
	return GUARDIAN_CODE_PATTERN.test(code)
}

/** Accepts a class's code and a co-guardian's, in any case and with any separators. */
export function buildAnyInviteCodeSchema(
	t: TFunction,
): z.ZodType<{ code: string }, { code: string }> {
	return z.object({
		code: z
			.string()
			.transform((text) =>
				normalizeDigits(text)
					.toUpperCase()
					.replace(/[^A-Z\d]/g, ""),
			)
			.refine(
				(code) => CLASS_CODE_PATTERN.test(code) || isGuardianCode(code),
				t("classInvite.join.formatError"),
			),
	})
}

/** Returns the class code in a link such as "ransel://join?code=BCDFGHJK", or null for other links. */
export function parseInviteLink(url: string): string | null {
	return INVITE_LINK_PATTERN.exec(url)?.[1] ?? null
}
