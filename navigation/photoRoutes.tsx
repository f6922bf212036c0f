import { Stack } from "./stack"

export type PhotoParamList = Record<never, never>

export const photoRoutes = <Stack.Group>{null}</Stack.Group>
