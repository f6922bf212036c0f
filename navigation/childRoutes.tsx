import type { ClassChoice } from "@/helpers/classChoice"
import { AddChildScreen } from "@/screens/children/AddChildScreen"
import { ChangeClassScreen } from "@/screens/children/ChangeClassScreen"
import { ChildDetailScreen } from "@/screens/children/ChildDetailScreen"
import { ChildEditorScreen } from "@/screens/children/ChildEditorScreen"
import { ChildrenScreen } from "@/screens/children/ChildrenScreen"
import { InviteGuardianScreen } from "@/screens/children/InviteGuardianScreen"
import { JoinClassScreen } from "@/screens/children/JoinClassScreen"
import { ReceivedInvitesScreen } from "@/screens/children/ReceivedInvitesScreen"
import { Stack } from "./stack"

export type ChildParamList = {
	AddChild: { isOnboarding?: boolean } | undefined
	/** With `schoolId`, the search for a school is skipped. `choice` preselects one of its classes. */
	ChangeClass: { childId: string; schoolId?: string; choice?: ClassChoice }
	ChildDetail: { childId: string }
	ChildEditor: { childId: string }
	Children: undefined
	/** `guardianId` preselects a guardian from the class list. */
	InviteGuardian: { childId: string; guardianId?: string }
	/** Without a class invite's `code`, the screen asks for one. */
	JoinClass: { code?: string } | undefined
	/** `code` prefills the one-time code. */
	ReceivedInvites: { code?: string } | undefined
}

export const childRoutes = (
	<Stack.Group>
		<Stack.Screen name="AddChild" component={AddChildScreen} />
		<Stack.Screen name="ChangeClass" component={ChangeClassScreen} />
		<Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
		<Stack.Screen name="Children" component={ChildrenScreen} />
		<Stack.Screen name="JoinClass" component={JoinClassScreen} />
		<Stack.Screen name="ReceivedInvites" component={ReceivedInvitesScreen} />
		<Stack.Group screenOptions={{ presentation: "modal" }}>
			<Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
			<Stack.Screen name="InviteGuardian" component={InviteGuardianScreen} />
		</Stack.Group>
	</Stack.Group>
)
