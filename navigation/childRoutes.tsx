import { Stack } from "./stack"

export type ChildParamList = Record<never, never>

export const childRoutes = <Stack.Group>{null}</Stack.Group>
