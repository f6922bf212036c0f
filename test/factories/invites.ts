import { randomUUID } from "node:crypto"
import { dayjs } from "@/lib/dayjs"
import type { InviteEntity } from "@/types/api"

/** Builds an invite that the signed-in user has received. */
export function buildInvite(overrides: Partial<InviteEntity> = {}): InviteEntity {
	return {
		type: "invite",
		id: randomUUID(),
		inviterVerifiedName: "Henrik Solheim",
		requiresCode: false,
		sent: null,
		createdAt: dayjs().toISOString(),
		expiresAt: dayjs().add(14, "day").toISOString(),
		...overrides,
	}
}
