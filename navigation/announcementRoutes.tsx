import { AnnouncementDetailScreen } from "@/screens/announcements/AnnouncementDetailScreen"
import { AnnouncementEditorScreen } from "@/screens/announcements/AnnouncementEditorScreen"
import { Stack } from "./stack"

export type AnnouncementParamList = {
	AnnouncementDetail: { announcementId: string }
	AnnouncementEditor: { announcementId?: string } | undefined
}

export const announcementRoutes = (
	<Stack.Group>
		<Stack.Screen name="AnnouncementDetail" component={AnnouncementDetailScreen} />
		<Stack.Screen
			name="AnnouncementEditor"
			component={AnnouncementEditorScreen}
			options={{ presentation: "modal" }}
		/>
	</Stack.Group>
)
