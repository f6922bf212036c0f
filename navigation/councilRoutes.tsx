import { BlockedUsersScreen } from "@/screens/safety/BlockedUsersScreen"
import { ReportScreen } from "@/screens/safety/ReportScreen"
import type { ReportTargetType } from "@/types/api"
import { Stack } from "./stack"

export type CouncilParamList = {
	Council: { schoolId?: string } | undefined
	CouncilMatter: { matterId: string }
	CouncilPeople: { schoolId: string }
	BlockedUsers: undefined
	Report: { targetType: ReportTargetType; targetId: string }
}

export const councilRoutes = (
	<Stack.Group>
		<Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
		<Stack.Screen name="Report" component={ReportScreen} options={{ presentation: "modal" }} />
	</Stack.Group>
)
