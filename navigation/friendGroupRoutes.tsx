import { FriendGroupEditorScreen } from "@/screens/friendGroups/FriendGroupEditorScreen"
import { FriendGroupsScreen } from "@/screens/friendGroups/FriendGroupsScreen"
import { Stack } from "./stack"

export type FriendGroupParamList = {
	/** Shows the round with `roundId`, or else the latest round of the class with `classId`. */
	FriendGroups: { classId?: string; roundId?: string }
	FriendGroupEditor: { classId: string; roundId?: string }
}

export const friendGroupRoutes = (
	<Stack.Group>
		<Stack.Screen name="FriendGroups" component={FriendGroupsScreen} />
		<Stack.Screen
			name="FriendGroupEditor"
			component={FriendGroupEditorScreen}
			options={{ presentation: "modal" }}
		/>
	</Stack.Group>
)
