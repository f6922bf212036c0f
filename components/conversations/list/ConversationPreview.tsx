import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"
import type { ConversationSummary } from "@/helpers/conversationList"
import { getFirstName } from "@/helpers/names"
import { useBlockedUserIds } from "@/hooks/useBlockedUserIds"
import { useTextDraft } from "@/hooks/useStoredValue"

interface ConversationPreviewProps {
	conversation: ConversationSummary
}

/** One line with the draft, or else the last message. */
export function ConversationPreview({ conversation }: ConversationPreviewProps) {
	const { t } = useTranslation()
	const { id, kind, lastMessage, unreadCount, isReadOnly } = conversation
	const [draft] = useTextDraft(id)
	const blockedUserIds = useBlockedUserIds()
	const showsDraft = draft.trim() !== "" && unreadCount === 0 && !isReadOnly
	const pendingWrite = lastMessage?.pendingWrite

	function formatLastMessage(): string {
		if (!lastMessage)
			return t(isReadOnly ? "conversations.thread.empty.readOnly" : "conversations.list.noMessages")
		const { sender, isOwn, isDeleted } = lastMessage
		if (isDeleted) return t("conversations.deletedMessage")
		if (blockedUserIds.has(sender.id)) return t("safety.collapsed.message")

		const text = lastMessage.text || t("conversations.photo")
		if (kind === "direct" && !isOwn) return text
		const name = isOwn ? t("conversations.you") : getFirstName(sender)
		return `${name}: ${text}`
	}

	return (
		<View className="flex-1 flex-row items-center gap-1">
			{pendingWrite && (
				<View
					collapsable={false}
					role="img"
					aria-label={t(pendingWrite.isFailed ? "sync.failed" : "sync.pending")}
				>
					<Icon
						name={pendingWrite.isFailed ? "alert-circle" : "time-outline"}
						size={14}
						color={pendingWrite.isFailed ? "danger" : "muted"}
					/>
				</View>
			)}
			{showsDraft && (
				<AppText variant="captionStrong" color="primary">
					{t("conversations.list.draft")}
				</AppText>
			)}
			<AppText
				variant="caption"
				color={unreadCount > 0 ? "foreground" : "muted"}
				numberOfLines={1}
				className="flex-1"
			>
				{(showsDraft ? draft : formatLastMessage()).trim().replace(/\s+/g, " ")}
			</AppText>
		</View>
	)
}
