import { Stack } from "./stack"

export type EventParamList = {
	EventDetail: { eventId: string }
	EventEditor: { eventId?: string } | undefined
}

export const eventRoutes = <Stack.Group>{null}</Stack.Group>
