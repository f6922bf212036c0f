import { ClassInviteScreen } from "@/screens/classes/ClassInviteScreen"
import { ClassListScreen } from "@/screens/classes/ClassListScreen"
import { PlacementRequestsScreen } from "@/screens/classes/PlacementRequestsScreen"
import { SearchScreen } from "@/screens/search/SearchScreen"
import { Stack } from "./stack"

export type ClassParamList = {
	ClassInvite: { classId: string }
	ClassList: { classId?: string; query?: string } | undefined
	PlacementRequests: undefined
	Search: { query?: string } | undefined
}

export const classRoutes = (
	<Stack.Group>
		<Stack.Screen name="ClassInvite" component={ClassInviteScreen} />
		<Stack.Screen name="ClassList" component={ClassListScreen} />
		<Stack.Screen name="PlacementRequests" component={PlacementRequestsScreen} />
		<Stack.Screen name="Search" component={SearchScreen} />
	</Stack.Group>
)
