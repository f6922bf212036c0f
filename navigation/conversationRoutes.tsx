import { Stack } from "./stack"

export type ConversationParamList = Record<never, never>

export const conversationRoutes = <Stack.Group>{null}</Stack.Group>
