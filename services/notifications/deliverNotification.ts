import { addTitle } from "@/helpers/conversations"
import { CATEGORY_BY_KIND, formatNotification, isKnownKind } from "@/helpers/notifications"
import type { Reader } from "@/services/database/database"
import { getEntity, listEntities } from "@/services/database/entities"
import { getValue, setValue } from "@/services/database/values"
import type { Session } from "@/services/session/session"
import type { NotificationEntity } from "@/types/api"
import type { LocalNotification, NotificationScheduler } from "@/types/notifications"
import { visibleTargetId } from "./visibleTargetId"

const STATE_KEY = "shownNotificationIds"
const MAX_SHOWN_ID_COUNT = 500

export async function listShownIds(reader: Reader): Promise<string[]> {
	return (await getValue<string[]>(reader, "device_state", STATE_KEY)) ?? []
}

async function getGroupTitle(
	reader: Reader,
	conversationId: string,
	userId: string,
): Promise<string | null> {
	const conversation = await getEntity(reader, "conversation", conversationId)
	if (!conversation || conversation.kind === "direct") return null
	return addTitle(conversation, await listEntities(reader, "class"), userId).title
}

async function buildLocalNotification(
	reader: Reader,
	notification: NotificationEntity,
	userId: string,
): Promise<LocalNotification> {
	const { kind, targetId } = notification
	const channel = CATEGORY_BY_KIND[kind]
	const { title, body } = formatNotification(notification)
	const groupTitle = kind === "message" ? await getGroupTitle(reader, targetId, userId) : null
	return {
		// A cancellation thereby replaces the invitation, and a message the one before it.
		id: `${channel}:${targetId}`,
		channel,
		kind,
		targetId,
		title: groupTitle ? `${title} · ${groupTitle}` : title,
		body,
	}
}

/**
 * Shows a notification at most once, and not while its target is on screen. It is one transaction,
 * so it cannot overlap the cleanup that follows closing the database.
 */
export async function deliverNotification(
	{ database, userId }: Session,
	scheduler: NotificationScheduler,
	notification: NotificationEntity,
): Promise<void> {
	if (!isKnownKind(notification.kind)) return
	const shouldShow =
		notification.targetId !== visibleTargetId.getValue() &&
		(await scheduler.getPermission()) === "granted"

	await database.write(async (transaction) => {
		const shownIds = await listShownIds(transaction)
		if (shownIds.includes(notification.id)) return

		await setValue(
			transaction,
			"device_state",
			STATE_KEY,
			[...shownIds, notification.id].slice(-MAX_SHOWN_ID_COUNT),
		)
		if (shouldShow) {
			await scheduler.showNotification(
				await buildLocalNotification(transaction, notification, userId),
			)
		}
	})
}
