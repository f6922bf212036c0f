import type { LinkingOptions } from "@react-navigation/native"
import { Linking } from "react-native"
import type { RootStackParamList } from "@/types/navigation"

export const linking: LinkingOptions<RootStackParamList> = {
	prefixes: ["ransel://"],
	// The default gives up after 150 ms, which drops the link on a slow cold start.
	getInitialURL: () => Linking.getInitialURL(),
	config: {
		// A linked screen opens on top of the tabs, so that Back leads into the app.
		initialRouteName: "Tabs",
		screens: {
			Tabs: {
				screens: {
					Announcements: "announcements",
					EventList: "events",
					Home: "",
					ConversationList: "conversations",
					More: "more",
				},
			},
			AnnouncementDetail: "announcements/:announcementId",
			EventDetail: "events/:eventId",
			Conversation: "conversations/:conversationId",
			ChildDetail: "children/:childId",
			CouncilMatter: "council/matters/:matterId",
			Notifications: "notifications",
		},
	},
}
