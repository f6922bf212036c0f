import { randomUUID } from "node:crypto"
import type { NotificationEntity } from "@/types/api"
import { buildPerson } from "./people"

export function buildNotification(overrides: Partial<NotificationEntity> = {}): NotificationEntity {
	return {
		type: "notification",
		id: randomUUID(),
		kind: "eventInvitation",
		targetId: randomUUID(),
		actor: buildPerson(),
		subject: "Akedag",
		isRead: false,
		createdAt: "2026-08-17T08:00:00Z",
		...overrides,
	}
}
