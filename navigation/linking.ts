import type { LinkingOptions } from "@react-navigation/native"
import type { RootStackParamList } from "@/types/navigation"

export const linking: LinkingOptions<RootStackParamList> = {
	prefixes: ["ransel://"],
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
