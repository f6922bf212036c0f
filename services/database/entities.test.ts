import { range } from "es-toolkit"
import { buildMessage } from "@/test/factories/conversations"
import { createTestDatabase } from "@/test/support/database"
import type { Database } from "./database"
import { listEntities, listLastEntities, listLatestPerParent, storeEntities } from "./entities"

let database: Database

beforeEach(async () => {
	database = await createTestDatabase()
})

function storeMessages(conversationId: string, sequenceNumbers: number[]) {
	const messages = sequenceNumbers.map((sequenceNumber) =>
		buildMessage({ conversationId, sequenceNumber }),
	)
	return database.write((transaction) => storeEntities(transaction, messages))
}

const listMessages = () => database.read((reader) => listEntities(reader, "message"))

test("reads the end of a long thread in ascending order", async () => {
	await storeMessages("a", range(1, 1201))
	await storeMessages("b", [5000])

	const messages = await database.read((reader) => listLastEntities(reader, "message", "a", 3))

	expect(messages.map((message) => message.sequenceNumber)).toEqual([1198, 1199, 1200])
})

test("reads the latest entity of each parent", async () => {
	await storeMessages("a", [9, 10, 2])
	await storeMessages("b", [1])

	const messages = await database.read((reader) => listLatestPerParent(reader, "message"))

	expect(
		messages.map((message) => `${message.conversationId}${message.sequenceNumber}`).sort(),
	).toEqual(["a10", "b1"])
})

test("a read that starts during a transaction sees all of it", async () => {
	const [, messages] = await Promise.all([storeMessages("a", range(1200)), listMessages()])

	expect(messages).toHaveLength(1200)
})

test("a transaction that throws stores and announces nothing", async () => {
	const handleChange = jest.fn()
	database.changes.subscribe(handleChange)

	const write = database.write(async (transaction) => {
		await storeEntities(transaction, [buildMessage()])
		throw new Error("Disk full")
	})

	await expect(write).rejects.toThrow("Disk full")
	expect(await listMessages()).toEqual([])
	expect(handleChange).not.toHaveBeenCalled()
})
