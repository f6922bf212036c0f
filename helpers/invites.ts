import { dayjs } from "@/lib/dayjs"
import type { ClassEntity, ClassInviteDetails, InviteEntity } from "@/types/api"
import { formatDayMonth } from "./dates"
import { formatPhoneNumber } from "./phone"

export type PhoneInviteText = Record<"phone" | "code" | "date", string>

/** Returns the number, code and expiry date as shown, or null unless the invite was sent by phone. */
export function formatPhoneInvite({ sent, expiresAt }: InviteEntity): PhoneInviteText | null {
	if (!sent?.phone || !sent.code) return null
	return { phone: formatPhoneNumber(sent.phone), code: sent.code, date: formatDayMonth(expiresAt) }
}

export function getOpenClassInvite({ invite }: ClassEntity): ClassInviteDetails | null {
	return invite && dayjs().isBefore(invite.expiresAt) ? invite : null
}
