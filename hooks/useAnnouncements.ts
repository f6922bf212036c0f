import { listEntities } from "@/services/database/entities"
import { listAnnouncementPerAudience, listRecentAnnouncements } from "@/services/database/posts"
import type { AnnouncementEntity } from "@/types/api"
import { useDatabaseQuery } from "./useDatabaseQuery"

export const ANNOUNCEMENT_PAGE_SIZE = 20

/**
 * Returns the pinned announcements and at least the newest `count`, oldest first, or undefined while
 * reading. Keeps the previous result while `count` changes.
 */
export function useAnnouncements(count: number | "all"): AnnouncementEntity[] | undefined {
	return useDatabaseQuery(
		["announcement"],
		["announcements", count],
		(reader) =>
			count === "all"
				? listEntities(reader, "announcement")
				: listRecentAnnouncements(reader, count),
		{ keepPreviousData: true },
	).data
}

/** Returns enough announcements to tell which filters have a match. */
export function useAnnouncementPerAudience(): AnnouncementEntity[] | undefined {
	return useDatabaseQuery(["announcement"], ["scopes"], listAnnouncementPerAudience).data
}
