import { Stack } from "./stack"

export type EventParamList = Record<never, never>

export const eventRoutes = <Stack.Group>{null}</Stack.Group>
