import { Stack } from "./stack"

export type ChildParamList = {
	AddChild: { isOnboarding?: boolean } | undefined
	ChangeClass: { childId: string; schoolId?: string }
	ChildDetail: { childId: string }
	ChildEditor: { childId: string }
	Children: undefined
	InviteGuardian: { childId: string; guardianId?: string }
	ReceivedInvites: undefined
}

export const childRoutes = <Stack.Group>{null}</Stack.Group>
