import { toAudienceSelection } from "@/helpers/audience"
import { toEventFormValues, type EventDraft } from "@/helpers/eventForm"
import { mergeEventEdits } from "@/helpers/eventMerge"
import { buildClass } from "@/test/factories/classes"
import { buildEvent } from "@/test/factories/events"
import { buildAudience } from "@/test/factories/posts"
import { createTestDatabase } from "@/test/support/database"
import { runMigrations } from "./migrations"
import { getSyncState } from "./syncState"
import { getValue, setValue } from "./values"

const task = { taskId: "1", title: "Kake", slots: 1, shift: null }
const addedTask = { ...task, taskId: "2", title: "Saft" }
const values = {
	...toEventFormValues(buildEvent(), toAudienceSelection(buildAudience(buildClass()))),
	tasks: [task],
}

/** Stores `draft` in a database of version 2, and returns it after the later migrations. */
async function migrateDraft<Draft>(draft: unknown) {
	const database = await createTestDatabase()
	return database.write(async (transaction) => {
		await setValue(transaction, "drafts", "key", draft)
		await transaction.execute("PRAGMA user_version = 2")
		await runMigrations(transaction)
		return getValue<Draft>(transaction, "drafts", "key")
	})
}

test("an event draft of version 2 keeps its edits and a task that another organizer added", async () => {
	const editedValues = { ...values, title: "Dugnad i gymsalen" }
	const draft = await migrateDraft<EventDraft>({ initialTaskIds: ["1"], values: editedValues })

	const result = mergeEventEdits({
		base: draft!.baseValues,
		own: draft!.values,
		stored: { ...values, tasks: [task, addedTask] },
	})

	expect(result.values).toEqual({ ...editedValues, tasks: [task, addedTask] })
})

test("an event draft of version 2 without tasks gets an empty task list as its base", async () => {
	expect(await migrateDraft({ initialTaskIds: [], values })).toEqual({
		baseValues: { tasks: [] },
		values,
	})
})

test("a text draft of version 2 is unchanged", async () => {
	expect(await migrateDraft('Hei "alle" {}')).toBe('Hei "alle" {}')
})

test("a database of version 2 shows its snapshot until a new one arrives", async () => {
	const database = await createTestDatabase()

	await database.write(async (transaction) => {
		await transaction.execute("UPDATE sync_state SET cursor = 'stored', has_snapshot = 1")
		await transaction.execute("PRAGMA user_version = 2")
		await runMigrations(transaction)
	})

	expect(await database.read(getSyncState)).toMatchObject({ cursor: "", hasSnapshot: true })
})
