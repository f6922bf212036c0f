import { Stack } from "./stack"

export type NotificationParamList = Record<never, never>

export const notificationRoutes = <Stack.Group>{null}</Stack.Group>
