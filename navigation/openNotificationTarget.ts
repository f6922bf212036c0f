import type { NotificationTarget } from "@/types/notifications"
import { navigationRef } from "./stack"

export function openNotificationTarget({ kind, targetId }: NotificationTarget): void {
	switch (kind) {
		case "message":
			return navigationRef.navigate("Conversation", { conversationId: targetId }, { pop: true })
		case "announcement":
		case "announcementComment":
			return navigationRef.navigate("AnnouncementDetail", { announcementId: targetId })
		case "reminder":
		case "eventInvitation":
		case "eventReminder":
		case "eventChange":
		case "eventCancellation":
		case "eventComment":
			return navigationRef.navigate("EventDetail", { eventId: targetId })
		case "placementRequest":
		case "schoolYear":
			return navigationRef.navigate("Tabs", { screen: "Home" }, { pop: true })
		case "placementApproval":
		case "placementRejection":
		case "placementRemoval":
			return navigationRef.navigate("Children")
		case "guardianInvite":
			return navigationRef.navigate("ReceivedInvites")
		case "guardianJoined":
			return navigationRef.navigate("ChildDetail", { childId: targetId })
		case "friendGroups":
			return navigationRef.navigate("FriendGroups", { roundId: targetId })
		case "councilMatter":
		case "councilMatterStatus":
			return navigationRef.navigate("CouncilMatter", { matterId: targetId })
		case "boardSeatClaim":
			return navigationRef.navigate("Council", { roleId: targetId })
	}
}
