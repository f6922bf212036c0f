import { ClassListScreen } from "@/screens/classes/ClassListScreen"
import { SearchScreen } from "@/screens/search/SearchScreen"
import { Stack } from "./stack"

export type ClassParamList = {
	ClassList: { classId?: string; query?: string } | undefined
	Search: { query?: string } | undefined
}

export const classRoutes = (
	<Stack.Group>
		<Stack.Screen name="ClassList" component={ClassListScreen} />
		<Stack.Screen name="Search" component={SearchScreen} />
	</Stack.Group>
)
