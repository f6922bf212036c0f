import type { AnnouncementEntity, EventEntity } from "@/types/api"
import type { Reader } from "./database"
import { queryEntities } from "./entities"

const ANNOUNCEMENTS = "visible_entities WHERE type = 'announcement'"

/** Returns the events that have not ended, by ascending start. */
export function listCurrentEvents(reader: Reader): Promise<EventEntity[]> {
	const clauses = "AND unixepoch(json ->> 'end') > ? ORDER BY sort_key, id"
	return queryEntities(reader, "event", clauses, [Date.now() / 1000])
}

/** Returns one announcement for each combination of `audience` and `isReadOnly`. */
export function listAnnouncementPerAudience(reader: Reader): Promise<AnnouncementEntity[]> {
	const clauses = `AND id IN (
		SELECT MIN(id) FROM ${ANNOUNCEMENTS} GROUP BY json ->> 'audience', json ->> 'isReadOnly'
	)`
	return queryEntities(reader, "announcement", clauses)
}

/**
 * Returns the pinned announcements, and the newest ones back to the `count`th that is not
 * read-only. The order is oldest first.
 */
export function listRecentAnnouncements(
	reader: Reader,
	count: number,
): Promise<AnnouncementEntity[]> {
	// `parent_id IS NULL` lets SQLite use the sort key in entities_by_parent.
	const clauses = `AND id IN (
		SELECT id FROM ${ANNOUNCEMENTS} AND json ->> 'isPinned' = 1
		UNION ALL
		SELECT id FROM ${ANNOUNCEMENTS} AND parent_id IS NULL AND sort_key >= IFNULL((
			SELECT sort_key FROM ${ANNOUNCEMENTS} AND parent_id IS NULL AND NOT json ->> 'isReadOnly'
			ORDER BY sort_key DESC LIMIT 1 OFFSET ?
		), 0)
	) ORDER BY sort_key, id`
	return queryEntities(reader, "announcement", clauses, [count - 1])
}
