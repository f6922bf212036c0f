import { CalendarFeedScreen } from "@/screens/events/CalendarFeedScreen"
import { EventDetailScreen } from "@/screens/events/EventDetailScreen"
import { EventEditorScreen } from "@/screens/events/EventEditorScreen"
import { Stack } from "./stack"

export type EventParamList = {
	EventDetail: { eventId: string }
	EventEditor: { eventId?: string; sourceEventId?: string; friendGroupId?: string } | undefined
	CalendarFeed: undefined
}

export const eventRoutes = (
	<Stack.Group>
		<Stack.Screen
			name="EventDetail"
			component={EventDetailScreen}
			getId={({ params }) => params.eventId}
		/>
		<Stack.Screen
			name="EventEditor"
			component={EventEditorScreen}
			options={{ presentation: "modal" }}
		/>
		<Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
	</Stack.Group>
)
