import Ionicons from "@expo/vector-icons/Ionicons"
import {
	createBottomTabNavigator,
	type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs"
import { Fragment } from "react"
import { useTranslation } from "react-i18next"
import { TabBar } from "@/components/ui/TabBar"
import { useSession } from "@/contexts/SessionContext"
import { useActiveClasses } from "@/hooks/useActiveClasses"
import { useIdlePeriodCount } from "@/hooks/useIdlePeriodCount"
import { useStore } from "@/hooks/useStore"
import { useUnreadMessageCount } from "@/hooks/useUnreadMessageCount"
import { AnnouncementListScreen } from "@/screens/announcements/AnnouncementListScreen"
import { ConversationListScreen } from "@/screens/conversations/ConversationListScreen"
import { EventListScreen } from "@/screens/events/EventListScreen"
import { HomeScreen } from "@/screens/home/HomeScreen"
import { MoreScreen } from "@/screens/settings/MoreScreen"
import type { TabParamList } from "@/types/navigation"

const Tab = createBottomTabNavigator<TabParamList>()

function createTabIcon(
	name: "megaphone" | "calendar" | "home" | "chatbubbles" | "grid",
): BottomTabNavigationOptions["tabBarIcon"] {
	return function renderTabIcon({ focused, color, size }) {
		return <Ionicons name={focused ? name : `${name}-outline`} color={color} size={size} />
	}
}

const ICONS = {
	Announcements: createTabIcon("megaphone"),
	EventList: createTabIcon("calendar"),
	Home: createTabIcon("home"),
	ConversationList: createTabIcon("chatbubbles"),
	More: createTabIcon("grid"),
}

const PRELOAD_ORDER = ["ConversationList", "Announcements", "EventList", "More"]

/** Mounts the tabs one by one once Home is drawn, so that a first visit has nothing to wait for. */
function usePreloadedTabNames(): string[] {
	const isFirstLoad = useStore(useSession().sync.isFirstLoad)
	const classes = useActiveClasses()
	const isHomeDrawn = !isFirstLoad && !!classes?.length
	return PRELOAD_ORDER.slice(0, useIdlePeriodCount(isHomeDrawn ? PRELOAD_ORDER.length : 0))
}

export function MainTabs() {
	const { t, i18n } = useTranslation()
	const unreadMessageCount = useUnreadMessageCount()
	const preloadedTabNames = usePreloadedTabNames()

	return (
		<Tab.Navigator
			initialRouteName="Home"
			backBehavior="initialRoute"
			tabBar={(props) => <TabBar {...props} />}
			// Remounts the tabs, whose memoized rows and dates would stay in the previous language.
			screenLayout={({ children }) => <Fragment key={i18n.language}>{children}</Fragment>}
			screenOptions={({ route }) => ({
				headerShown: false,
				lazy: !preloadedTabNames.includes(route.name),
				tabBarIcon: ICONS[route.name],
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
