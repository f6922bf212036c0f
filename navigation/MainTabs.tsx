import Ionicons from "@expo/vector-icons/Ionicons"
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { Fragment } from "react"
import { useTranslation } from "react-i18next"
import { TabBar } from "@/components/ui/TabBar"
import { useUnreadMessageCount } from "@/hooks/useUnreadMessageCount"
import { AnnouncementListScreen } from "@/screens/announcements/AnnouncementListScreen"
import { ConversationListScreen } from "@/screens/conversations/ConversationListScreen"
import { EventListScreen } from "@/screens/events/EventListScreen"
import { HomeScreen } from "@/screens/home/HomeScreen"
import { MoreScreen } from "@/screens/settings/MoreScreen"
import type { TabParamList } from "@/types/navigation"

const Tab = createBottomTabNavigator<TabParamList>()

const ICONS = {
	Announcements: "megaphone",
	EventList: "calendar",
	Home: "home",
	ConversationList: "chatbubbles",
	More: "grid",
} as const

export function MainTabs() {
	const { t, i18n } = useTranslation()
	const unreadMessageCount = useUnreadMessageCount()

	return (
		<Tab.Navigator
			initialRouteName="Home"
			backBehavior="initialRoute"
			tabBar={(props) => <TabBar {...props} />}
			// Remounts the tabs, whose memoized rows and dates would stay in the previous language.
			screenLayout={({ children }) => <Fragment key={i18n.language}>{children}</Fragment>}
			screenOptions={({ route }) => ({
				headerShown: false,
				tabBarIcon: ({ focused, color, size }) => {
					const name = ICONS[route.name]
					return <Ionicons name={focused ? name : `${name}-outline`} color={color} size={size} />
				},
			})}
		>
			<Tab.Screen
				name="Announcements"
				component={AnnouncementListScreen}
				options={{ title: t("tabs.announcements") }}
			/>
			<Tab.Screen
				name="EventList"
				component={EventListScreen}
				options={{ title: t("tabs.events") }}
			/>
			<Tab.Screen name="Home" component={HomeScreen} options={{ title: t("tabs.home") }} />
			<Tab.Screen
				name="ConversationList"
				component={ConversationListScreen}
				options={{ title: t("tabs.conversations"), tabBarBadge: unreadMessageCount }}
			/>
			<Tab.Screen name="More" component={MoreScreen} options={{ title: t("tabs.more") }} />
		</Tab.Navigator>
	)
}
