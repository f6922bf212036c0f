import { listEntities } from "@/services/database/entities"
import {
	listAnnouncementScopes,
	listRecentAnnouncements,
	type AnnouncementScope,
} from "@/services/database/posts"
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

export function useAnnouncementScopes(): AnnouncementScope[] | undefined {
	return useDatabaseQuery(["announcement"], ["scopes"], listAnnouncementScopes).data
}
