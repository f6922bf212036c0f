import { Stack } from "./stack"

export type CouncilParamList = Record<never, never>

export const councilRoutes = <Stack.Group>{null}</Stack.Group>
