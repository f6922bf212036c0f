import { AppState } from "react-native"
import { Store } from "@/helpers/observable"
import { visibleTargetId } from "@/services/notifications/visibleTargetId"
import { navigationRef } from "./stack"

const TARGET_PARAM_BY_ROUTE: Record<string, string> = {
	AnnouncementDetail: "announcementId",
	ChildDetail: "childId",
	Conversation: "conversationId",
	CouncilMatter: "matterId",
	EventDetail: "eventId",
	FriendGroups: "roundId",
}

export const isNavigatorReady = new Store(false)

function getVisibleTargetId(): string | null {
	if (!navigationRef.isReady() || AppState.currentState === "background") return null
	const route = navigationRef.getCurrentRoute()
	const paramName = route && TARGET_PARAM_BY_ROUTE[route.name]
	const params: Record<string, unknown> = { ...route?.params }
	return paramName ? String(params[paramName]) : null
}

export function updateVisibleTarget(): void {
	isNavigatorReady.setValue(navigationRef.isReady())
	visibleTargetId.setValue(getVisibleTargetId())
}
