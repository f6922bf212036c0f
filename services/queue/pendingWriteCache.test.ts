import { waitFor } from "@testing-library/react-native"
import type { Database } from "@/services/database/database"
import { createPendingWrite, deleteWrite } from "@/services/database/pendingWrites"
import { createTestDatabase } from "@/test/support/database"
import { PendingWriteCache } from "./pendingWriteCache"

let database: Database
let cache: PendingWriteCache

beforeEach(async () => {
	database = await createTestDatabase()
	cache = new PendingWriteCache(database, [])
})

function buildRsvp(answer: "yes" | "no") {
	return createPendingWrite({ kind: "rsvp", eventId: "event", childId: "child", answer })
}

const listRsvps = () => cache.getStore("rsvp").getValue()

test("a write replaces the earlier answer before it is committed", async () => {
	await cache.addWrite(buildRsvp("yes"))

	const commit = cache.addWrite(buildRsvp("no"))

	expect(listRsvps()).toMatchObject([{ answer: "no" }])
	await commit
})

test("a write that cannot be stored is withdrawn", async () => {
	await cache.addWrite(buildRsvp("yes"))
	await database.close()

	await expect(cache.addWrite(buildRsvp("no"))).rejects.toThrow("closed")

	expect(listRsvps()).toMatchObject([{ answer: "yes" }])
})

test("a write that is deleted from the database leaves its store", async () => {
	const write = buildRsvp("yes")
	await cache.addWrite(write)

	await database.write((transaction) => deleteWrite(transaction, write.clientId))

	await waitFor(() => expect(listRsvps()).toEqual([]))
})

test("a write notifies its own kind once, and no other", async () => {
	const [handleRsvps, handleVotes] = [jest.fn(), jest.fn()]
	cache.getStore("rsvp").subscribe(handleRsvps)
	cache.getStore("vote").subscribe(handleVotes)

	await cache.addWrite(buildRsvp("yes"))
	await database.read(async () => {})

	expect(handleRsvps).toHaveBeenCalledTimes(1)
	expect(handleVotes).not.toHaveBeenCalled()
})
