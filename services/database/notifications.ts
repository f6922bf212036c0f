import type { NotificationEntity } from "@/types/api"
import type { Reader } from "./database"
import { queryEntities } from "./entities"

export function listUnreadNotifications(reader: Reader): Promise<NotificationEntity[]> {
	return queryEntities(reader, "notification", "AND NOT json ->> 'isRead' ORDER BY sort_key, id")
}
