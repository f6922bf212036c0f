import type { LinkingOptions } from "@react-navigation/native"
import { getLinkingURL } from "expo-linking"
import type { RootStackParamList } from "@/types/navigation"

export const linking: LinkingOptions<RootStackParamList> = {
	prefixes: ["ransel://"],
	// The default drops the link on a slow start, and when Android recreates the app's process.
	getInitialURL: () => getLinkingURL(),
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
