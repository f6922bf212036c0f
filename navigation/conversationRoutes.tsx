import { AddMembersScreen } from "@/screens/conversations/AddMembersScreen"
import { ConversationScreen } from "@/screens/conversations/ConversationScreen"
import { ConversationSettingsScreen } from "@/screens/conversations/ConversationSettingsScreen"
import { NewConversationScreen } from "@/screens/conversations/NewConversationScreen"
import { RenameConversationScreen } from "@/screens/conversations/RenameConversationScreen"
import { Stack } from "./stack"

export type ConversationParamList = {
	/** With `targetSequenceNumber`, the thread opens at that message. */
	Conversation: { conversationId: string; targetSequenceNumber?: number }
	ConversationSettings: { conversationId: string }
	NewConversation: undefined
	AddMembers: { conversationId: string }
	RenameConversation: { conversationId: string; name: string }
}

export const conversationRoutes = (
	<Stack.Group>
		<Stack.Screen
			name="Conversation"
			component={ConversationScreen}
			getId={({ params }) => params.conversationId}
		/>
		<Stack.Screen name="ConversationSettings" component={ConversationSettingsScreen} />
		<Stack.Group screenOptions={{ presentation: "modal" }}>
			<Stack.Screen name="NewConversation" component={NewConversationScreen} />
			<Stack.Screen name="AddMembers" component={AddMembersScreen} />
			<Stack.Screen name="RenameConversation" component={RenameConversationScreen} />
		</Stack.Group>
	</Stack.Group>
)
