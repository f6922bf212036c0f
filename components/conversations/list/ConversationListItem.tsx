import { useTranslation } from "react-i18next"
import { Pressable, useWindowDimensions, View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { CountBadge } from "@/components/ui/CountBadge"
import { Icon } from "@/components/ui/Icon"
import type { ConversationSummary } from "@/helpers/conversationList"
import { formatListTimestamp } from "@/helpers/dates"
import { ConversationAvatar } from "../ConversationAvatar"
import { ConversationPreview } from "./ConversationPreview"

interface ConversationListItemProps {
	conversation: ConversationSummary
	onPress: () => void
}

export function ConversationListItem({ conversation, onPress }: ConversationListItemProps) {
	const { t } = useTranslation()
	const { fontScale } = useWindowDimensions()
	const { title, lastMessage, unreadCount, isMuted } = conversation
	const isHighlighted = unreadCount > 0 && !isMuted

	return (
		<Pressable
			role="button"
			onPress={onPress}
			className="flex-row items-center gap-3 py-3 active:opacity-60"
		>
			<ConversationAvatar conversation={conversation} size={50} />
			<View className="flex-1">
				<View className="flex-row items-center gap-2">
					<AppText
						variant="bodyStrong"
						numberOfLines={Math.round(fontScale) + 1}
						className="min-w-0 flex-1"
					>
						{title}
					</AppText>
					{lastMessage && (
						<AppText
							variant={isHighlighted ? "smallStrong" : "small"}
							color={isHighlighted ? "primary" : "muted"}
						>
							{formatListTimestamp(lastMessage.sentAt)}
						</AppText>
					)}
				</View>
				<View className="flex-row items-center gap-2">
					<ConversationPreview conversation={conversation} />
					{/* A collapsed view loses its label. */}
					{isMuted && (
						<View collapsable={false} role="img" aria-label={t("conversations.list.muted")}>
							<Icon name="notifications-off" size={16} color="muted" />
						</View>
					)}
					{unreadCount > 0 && (
						<View
							collapsable={false}
							role="img"
							aria-label={t("conversations.list.unreadCount", { count: unreadCount })}
						>
							<CountBadge count={unreadCount} />
						</View>
					)}
				</View>
			</View>
		</Pressable>
	)
}
