import { partition } from "es-toolkit"
import type { AnnouncementEntity } from "@/types/api"

/** Takes `announcements` oldest first. Returns the pinned ones and then the rest, each newest first. */
export function sortAnnouncements(announcements: AnnouncementEntity[]): AnnouncementEntity[] {
	return partition([...announcements].reverse(), ({ isPinned }) => isPinned).flat()
}
