import { Stack } from "./stack"

export type AnnouncementParamList = Record<never, never>

export const announcementRoutes = <Stack.Group>{null}</Stack.Group>
