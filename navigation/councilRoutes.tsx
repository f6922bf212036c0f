import type { RoleTarget } from "@/helpers/council"
import { BoardHandoverScreen } from "@/screens/council/BoardHandoverScreen"
import { CouncilClassesScreen } from "@/screens/council/CouncilClassesScreen"
import { CouncilMatterEditorScreen } from "@/screens/council/CouncilMatterEditorScreen"
import { CouncilMatterScreen } from "@/screens/council/CouncilMatterScreen"
import { CouncilPeopleScreen } from "@/screens/council/CouncilPeopleScreen"
import { CouncilRoleGrantScreen } from "@/screens/council/CouncilRoleGrantScreen"
import { CouncilScreen } from "@/screens/council/CouncilScreen"
import { BlockedUsersScreen } from "@/screens/safety/BlockedUsersScreen"
import { ReportScreen } from "@/screens/safety/ReportScreen"
import type { ReportTargetType } from "@/types/api"
import { Stack } from "./stack"

export type CouncilParamList = {
	/** Without `schoolId`, `roleId` selects the school of that council role. */
	Council: { schoolId?: string; roleId?: string } | undefined
	CouncilMatter: { matterId: string }
	CouncilMatterEditor: { schoolId: string; matterId?: string }
	CouncilPeople: { schoolId: string }
	CouncilClasses: { schoolId: string }
	CouncilRoleGrant: RoleTarget
	BoardHandover: { schoolId: string; roleId: string }
	BlockedUsers: undefined
	Report: { targetType: ReportTargetType; targetId: string }
}

export const councilRoutes = (
	<Stack.Group>
		<Stack.Screen name="Council" component={CouncilScreen} />
		<Stack.Screen name="CouncilMatter" component={CouncilMatterScreen} />
		<Stack.Screen name="CouncilPeople" component={CouncilPeopleScreen} />
		<Stack.Screen name="CouncilClasses" component={CouncilClassesScreen} />
		<Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
		<Stack.Group screenOptions={{ presentation: "modal" }}>
			<Stack.Screen name="CouncilMatterEditor" component={CouncilMatterEditorScreen} />
			<Stack.Screen name="CouncilRoleGrant" component={CouncilRoleGrantScreen} />
			<Stack.Screen name="BoardHandover" component={BoardHandoverScreen} />
			<Stack.Screen name="Report" component={ReportScreen} />
		</Stack.Group>
	</Stack.Group>
)
