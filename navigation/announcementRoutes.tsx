import { Stack } from "./stack"

export type AnnouncementParamList = {
	AnnouncementDetail: { announcementId: string }
	AnnouncementEditor: { announcementId?: string } | undefined
}

export const announcementRoutes = <Stack.Group>{null}</Stack.Group>
