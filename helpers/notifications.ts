import type { IconName } from "@/components/ui/Icon"
import { i18n } from "@/lib/i18n"
import type { NotificationEntity, NotificationKind } from "@/types/api"
import type { NotificationCategory } from "@/types/notifications"
import { getFullName } from "./names"
import type { Tone } from "./theme"

export const NOTIFICATION_CATEGORIES: NotificationCategory[] = [
	"messages",
	"announcements",
	"events",
	"comments",
	"placements",
	"family",
	"council",
]

export const CATEGORY_STYLES: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
	messages: { icon: "chatbubbles", tone: "info" },
	announcements: { icon: "megaphone", tone: "warning" },
	events: { icon: "calendar", tone: "primary" },
	comments: { icon: "chatbox-ellipses", tone: "info" },
	placements: { icon: "people", tone: "success" },
	family: { icon: "happy", tone: "warning" },
	council: { icon: "school", tone: "accent" },
}

export const CATEGORY_BY_KIND: Record<NotificationKind, NotificationCategory> = {
	message: "messages",
	announcement: "announcements",
	announcementComment: "comments",
	eventInvitation: "events",
	eventReminder: "events",
	eventChange: "events",
	eventCancellation: "events",
	eventComment: "comments",
	placementRequest: "placements",
	placementApproval: "placements",
	placementRejection: "placements",
	placementRemoval: "placements",
	guardianInvite: "family",
	guardianJoined: "family",
	schoolYear: "family",
	friendGroups: "announcements",
	councilMatter: "council",
	councilMatterStatus: "council",
	boardSeatClaim: "council",
}

/** A newer server can send kinds that this version of the app has no text for. */
export function isKnownKind(kind: unknown): kind is NotificationKind {
	return typeof kind === "string" && kind in CATEGORY_BY_KIND
}

export function formatNotification({ kind, actor, subject }: NotificationEntity): {
	title: string
	body: string
} {
	const values = {
		name: actor ? getFullName(actor) : i18n.t("notifications.anonymousActor"),
		// Only a message or an announcement that consists of photos has no subject.
		subject: subject || i18n.t("notifications.photoSubject"),
	}
	return {
		title: i18n.t(`notifications.kinds.${kind}.title`, values),
		body: i18n.t(`notifications.kinds.${kind}.body`, values),
	}
}
