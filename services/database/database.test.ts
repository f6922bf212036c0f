import { createTestDatabase } from "@/test/support/database"
import { createDeferred } from "@/test/support/deferred"
import type { Reader } from "./database"
import { getValue, setValue } from "./values"

const readDraft = (reader: Reader) => getValue<string>(reader, "drafts", "key")

test("a read sees the writes before it and none after it", async () => {
	const database = await createTestDatabase()

	const [valueBefore, , valueAfter] = await Promise.all([
		database.read(readDraft),
		database.write((transaction) => setValue(transaction, "drafts", "key", "text")),
		database.read(readDraft),
	])

	expect([valueBefore, valueAfter]).toEqual([null, "text"])
})

test("consecutive reads run concurrently", async () => {
	const database = await createTestDatabase()
	const secondRead = createDeferred()

	const results = await Promise.all([
		database.read(() => secondRead.promise.then(() => "first")),
		database.read(async () => secondRead.resolve()),
	])

	expect(results[0]).toBe("first")
})

test("a failed read does not fail the others in its batch", async () => {
	const database = await createTestDatabase()

	const results = await Promise.allSettled([
		database.read((reader) => reader.query("SELECT * FROM missing_table")),
		database.read(readDraft),
	])

	expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"])
})
