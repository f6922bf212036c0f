import type { AnnouncementEntity, EventEntity } from "@/types/api"
import type { Reader } from "./database"
import { queryEntities } from "./entities"

export type AnnouncementScope = Pick<AnnouncementEntity, "audience" | "isReadOnly">

/** Returns the events that have not ended, by ascending start. */
export function listCurrentEvents(reader: Reader): Promise<EventEntity[]> {
	const clauses = "AND unixepoch(json ->> 'end') * 1000 > ? ORDER BY sort_key, id"
	return queryEntities(reader, "event", clauses, [Date.now()])
}

/** Returns each combination of audience and `isReadOnly` that a stored announcement has. */
export async function listAnnouncementScopes(reader: Reader): Promise<AnnouncementScope[]> {
	const rows = await reader.query<{ scope: string }>(
		`SELECT DISTINCT json_object('audience', json -> 'audience', 'isReadOnly', json -> 'isReadOnly') AS scope
		FROM visible_entities WHERE type = 'announcement' ORDER BY scope`,
	)
	return rows.map((row) => JSON.parse(row.scope))
}

/**
 * Returns the pinned announcements, and the newest ones back to the `count`th that is not
 * read-only. The order is oldest first.
 */
export function listRecentAnnouncements(
	reader: Reader,
	count: number,
): Promise<AnnouncementEntity[]> {
	// `parent_id IS NULL` lets SQLite take the order from the index.
	const clauses = `AND (sort_key >= IFNULL((
		SELECT sort_key FROM visible_entities
		WHERE type = 'announcement' AND parent_id IS NULL AND NOT json ->> 'isReadOnly'
		ORDER BY sort_key DESC LIMIT 1 OFFSET ?
	), 0) OR json ->> 'isPinned') ORDER BY sort_key, id`
	return queryEntities(reader, "announcement", clauses, [count - 1])
}
