import { NotificationSettingsScreen } from "@/screens/notifications/NotificationSettingsScreen"
import { NotificationsScreen } from "@/screens/notifications/NotificationsScreen"
import { Stack } from "./stack"

export type NotificationParamList = {
	Notifications: undefined
	NotificationSettings: undefined
}

export const notificationRoutes = (
	<Stack.Group>
		<Stack.Screen name="Notifications" component={NotificationsScreen} />
		<Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
	</Stack.Group>
)
