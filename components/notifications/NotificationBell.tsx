import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { IconButton } from "@/components/ui/IconButton"
import { useNotifications } from "@/hooks/useNotifications"

export function NotificationBell() {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const notifications = useNotifications()

	return (
		<IconButton
			icon="notifications-outline"
			label={t("notifications.title")}
			count={notifications?.filter(({ isRead }) => !isRead).length}
			onPress={() => navigation.navigate("Notifications")}
		/>
	)
}
