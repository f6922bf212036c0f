import { getStateFromPath } from "@react-navigation/native"
import { linking } from "./linking"

test.each([
	["events/1", "EventDetail", { eventId: "1" }],
	["announcements/1", "AnnouncementDetail", { announcementId: "1" }],
	["conversations/1", "Conversation", { conversationId: "1" }],
])("%s opens %s on top of the tabs", (path, name, params) => {
	expect(getStateFromPath(path, linking.config)?.routes).toMatchObject([
		{ name: "Tabs" },
		{ name, params },
	])
})

test("the sign-in redirect opens no screen", () => {
	expect(getStateFromPath("auth?code=1&state=2", linking.config)).toBeUndefined()
})
