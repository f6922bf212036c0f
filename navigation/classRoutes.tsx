import { Stack } from "./stack"

export type ClassParamList = Record<never, never>

export const classRoutes = <Stack.Group>{null}</Stack.Group>
