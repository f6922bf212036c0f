import { compact } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { IconTile } from "@/components/ui/IconTile"
import { formatRelativeTime } from "@/helpers/dates"
import { CATEGORY_BY_KIND, CATEGORY_STYLES, formatNotification } from "@/helpers/notifications"
import type { NotificationEntity } from "@/types/api"

interface NotificationRowProps {
	notification: NotificationEntity
	onPress: () => void
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
	const { t } = useTranslation()
	const { kind, isRead, createdAt } = notification
	const { title, body } = formatNotification(notification)
	const time = formatRelativeTime(createdAt)

	return (
		<Pressable
			role="button"
			aria-label={compact([!isRead && t("notifications.unread"), title, body, time]).join(", ")}
			onPress={() => onPress()}
			className="flex-row gap-3 py-3 active:opacity-60"
		>
			<IconTile {...CATEGORY_STYLES[CATEGORY_BY_KIND[kind]]} />
			<View className="flex-1 gap-0.5">
				<AppText variant={isRead ? "body" : "bodyStrong"}>{title}</AppText>
				<AppText variant="caption" color="muted" numberOfLines={2}>
					{body}
				</AppText>
				<AppText variant="small" color="muted">
					{time}
				</AppText>
			</View>
			<View className="w-2.5 pt-1.5">
				{!isRead && <View className="h-2.5 rounded-full bg-primary" />}
			</View>
		</Pressable>
	)
}
