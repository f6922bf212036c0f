import type { Transaction } from "./database"

/** Append only: `PRAGMA user_version` holds the number of migrations that a database has run. */
const MIGRATIONS: string[][] = [
	[
		`CREATE TABLE entities (
			generation INTEGER NOT NULL,
			type TEXT NOT NULL,
			id TEXT NOT NULL,
			parent_id TEXT,
			sort_key INTEGER NOT NULL,
			json TEXT NOT NULL,
			PRIMARY KEY (generation, type, id)
		)`,
		"CREATE INDEX entities_by_parent ON entities (generation, type, parent_id, sort_key, id)",
		`CREATE TABLE sync_state (
			cursor TEXT NOT NULL DEFAULT '',
			visible_generation INTEGER NOT NULL DEFAULT 0,
			incoming_generation INTEGER NOT NULL DEFAULT 0,
			has_snapshot INTEGER NOT NULL DEFAULT 0
		)`,
		"INSERT INTO sync_state DEFAULT VALUES",
		`CREATE VIEW visible_entities AS
			SELECT * FROM entities WHERE generation = (SELECT visible_generation FROM sync_state)`,
		`CREATE TABLE write_queue (
			position INTEGER PRIMARY KEY AUTOINCREMENT,
			client_id TEXT NOT NULL UNIQUE,
			replacement_key TEXT UNIQUE,
			server_error_count INTEGER NOT NULL DEFAULT 0,
			json TEXT NOT NULL
		)`,
		`CREATE TABLE reminders (
			event_id TEXT PRIMARY KEY,
			"offset" TEXT NOT NULL,
			at TEXT NOT NULL,
			local_notification_id TEXT
		)`,
		"CREATE TABLE drafts (key TEXT PRIMARY KEY, json TEXT NOT NULL)",
		"CREATE TABLE device_state (key TEXT PRIMARY KEY, json TEXT NOT NULL)",
		"CREATE TABLE resources (key TEXT PRIMARY KEY, json TEXT NOT NULL)",
	],
	// With these, the queries in posts.ts read only the rows that they return.
	[
		`CREATE INDEX events_by_end ON entities (generation, type, unixepoch(json ->> 'end'))
			WHERE type = 'event'`,
		`CREATE INDEX announcements_by_pin ON entities (generation, type, json ->> 'isPinned')
			WHERE type = 'announcement'`,
		`CREATE INDEX announcements_by_audience
			ON entities (generation, type, json ->> 'audience', json ->> 'isReadOnly', id)
			WHERE type = 'announcement'`,
	],
	// An event draft's base has only the ids of its tasks here, so every other value counts as edited.
	[
		`UPDATE drafts SET json = json_set(
			json_remove(json, '$.initialTaskIds'),
			'$.baseValues.tasks',
			json((
				SELECT json_group_array(json_object('taskId', value))
				FROM json_each(drafts.json, '$.initialTaskIds')
			))
		) WHERE json_type(json, '$.initialTaskIds') = 'array'`,
	],
	// Stored events lack `revision` and their photos' `isOwn`, so the next sync takes a new snapshot.
	["UPDATE sync_state SET cursor = ''"],
]

export async function runMigrations(transaction: Transaction): Promise<void> {
	const [row] = await transaction.query<{ user_version: number }>("PRAGMA user_version")
	const statements = MIGRATIONS.slice(row?.user_version).flat()
	if (statements.length === 0) return

	for (const statement of statements) await transaction.execute(statement)
	await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`)
}
