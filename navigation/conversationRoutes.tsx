import { ConversationScreen } from "@/screens/conversations/ConversationScreen"
import { Stack } from "./stack"

export type ConversationParamList = {
	Conversation: { conversationId: string }
}

export const conversationRoutes = (
	<Stack.Group>
		<Stack.Screen
			name="Conversation"
			component={ConversationScreen}
			getId={({ params }) => params.conversationId}
		/>
	</Stack.Group>
)
