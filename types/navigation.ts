import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { AnnouncementParamList } from "@/navigation/announcementRoutes"
import type { ChildParamList } from "@/navigation/childRoutes"
import type { ClassParamList } from "@/navigation/classRoutes"
import type { ConversationParamList } from "@/navigation/conversationRoutes"
import type { CouncilParamList } from "@/navigation/councilRoutes"
import type { EventParamList } from "@/navigation/eventRoutes"
import type { FriendGroupParamList } from "@/navigation/friendGroupRoutes"
import type { NotificationParamList } from "@/navigation/notificationRoutes"
import type { OnboardingParamList } from "@/navigation/onboardingRoutes"
import type { PhotoParamList } from "@/navigation/photoRoutes"
import type { SettingsParamList } from "@/navigation/settingsRoutes"

export type TabParamList = {
	Announcements: undefined
	EventList: undefined
	Home: undefined
	ConversationList: undefined
	More: undefined
}

export type RootStackParamList = {
	Tabs: NavigatorScreenParams<TabParamList> | undefined
} & OnboardingParamList &
	EventParamList &
	AnnouncementParamList &
	PhotoParamList &
	ConversationParamList &
	NotificationParamList &
	ClassParamList &
	ChildParamList &
	FriendGroupParamList &
	CouncilParamList &
	SettingsParamList

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
	RootStackParamList,
	Name
>

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
	BottomTabScreenProps<TabParamList, Name>,
	RootScreenProps<"Tabs">
>
