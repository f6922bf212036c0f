import { Stack } from "./stack"

export type SettingsParamList = Record<never, never>

export const settingsRoutes = <Stack.Group>{null}</Stack.Group>
