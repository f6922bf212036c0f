import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { IconButton } from "@/components/ui/IconButton"
import { useUnreadNotificationCount } from "@/hooks/useNotifications"

export function NotificationBell() {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const unreadCount = useUnreadNotificationCount()

	return (
		<IconButton
			icon="notifications-outline"
			label={t("notifications.title")}
			count={unreadCount}
			onPress={() => navigation.navigate("Notifications")}
		/>
	)
}
