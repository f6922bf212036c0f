import { i18n } from "@/lib/i18n"
import { formatRelativeTime } from "./dates"

/** "For 2 timer siden" or "I går · redigert" */
export function formatPostTime({
	createdAt,
	isEdited,
}: {
	createdAt: string
	isEdited: boolean
}): string {
	const time = formatRelativeTime(createdAt)
	return isEdited ? i18n.t("posts.editedAt", { time }) : time
}
