import { EventDetailScreen } from "@/screens/events/EventDetailScreen"
import { EventEditorScreen } from "@/screens/events/EventEditorScreen"
import { Stack } from "./stack"

export type EventParamList = {
	EventDetail: { eventId: string }
	EventEditor: { eventId?: string } | undefined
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
	</Stack.Group>
)
