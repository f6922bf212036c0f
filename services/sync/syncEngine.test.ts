import { waitFor } from "@testing-library/react-native"
import { listEntities } from "@/services/database/entities"
import { getValue } from "@/services/database/values"
import { buildConversation, buildMessage } from "@/test/factories/conversations"
import { buildChild, buildProfile } from "@/test/factories/people"
import { createDeferred } from "@/test/support/deferred"
import {
	buildErrorResponse,
	buildSyncPage,
	mockRoute,
	publishChanges,
	setApiReachable,
} from "@/test/support/mockApi"
import { TestDevice } from "@/test/support/session"
import type { EntityType, SyncPage } from "@/types/api"

const anna = buildChild({ id: "a", firstName: "Anna" })
const birk = buildChild({ id: "b", firstName: "Birk" })
const cora = buildChild({ id: "c", firstName: "Cora" })
let device: TestDevice

beforeEach(() => {
	device = new TestDevice()
})

function listStored(type: EntityType = "child") {
	return device.session.database.read((reader) => listEntities(reader, type))
}

/** Serves `pages` in order, and 503 after the last one. */
async function syncPages(...pages: Partial<SyncPage>[]) {
	const requests = mockRoute("get", "/sync", () =>
		pages.length > 0
			? buildSyncPage(pages.shift())
			: buildErrorResponse(503, "service_unavailable"),
	)
	await device.session.sync.syncNow()
	return requests
}

test("applies changed and removed entities", async () => {
	const { sync } = await device.signIn({ entities: [anna, birk] })

	publishChanges([{ ...anna, firstName: "Anne" }], [birk])
	await sync.syncNow()

	expect(await listStored()).toEqual([{ ...anna, firstName: "Anne" }])
})

test("shows the first page of the first snapshot before the rest arrives", async () => {
	await device.manager.signIn({ token: "token", profile: buildProfile() })

	await syncPages({ isReset: true, hasMore: true, entities: [anna] })

	expect(await listStored()).toEqual([anna])
	expect(device.session.sync.isFirstLoad.getValue()).toBe(true)
})

test("keeps the old data until the last page of a reset, also across a restart", async () => {
	await device.signIn({ entities: [anna] })
	await syncPages({ cursor: "halfway", isReset: true, hasMore: true, entities: [birk] })
	await device.restartApp()
	expect(await listStored()).toEqual([anna])

	const requests = await syncPages({ entities: [cora] })

	expect(requests).toMatchObject([{ query: { since: "halfway" } }])
	expect(await listStored()).toEqual([birk, cora])
})

test("drops the pages of a reset that another reset interrupts", async () => {
	await device.signIn({ entities: [anna] })

	await syncPages(
		{ isReset: true, hasMore: true, entities: [birk] },
		{ isReset: true, entities: [cora] },
	)

	expect(await listStored()).toEqual([cora])
})

test("drops stored resources at a reset", async () => {
	const { sync, database } = await device.signIn()
	const getNames = () => database.read((reader) => getValue(reader, "resources", "names"))
	await sync.storeResource("names", async () => ["Kari"])
	expect(await getNames()).toEqual(["Kari"])

	await syncPages({ isReset: true })

	expect(await getNames()).toBeNull()
})

test("retries by itself after a failure", async () => {
	const { sync, isOnline } = await device.signIn()
	setApiReachable(false)
	publishChanges([anna])
	await sync.syncNow()
	expect(isOnline.getValue()).toBe(false)

	setApiReachable(true)

	await waitFor(async () => expect(await listStored()).toEqual([anna]))
	expect(isOnline.getValue()).toBe(true)
})

describe("a write's late response", () => {
	test.each([
		["a newer version", { entities: [{ ...anna, firstName: "Anne" }] }, [{ firstName: "Anne" }]],
		["a removal", { removedEntities: [anna] }, []],
		["a reset", { isReset: true }, []],
	])("does not undo %s", async (_name, page, expectedChildren) => {
		const { sync } = await device.signIn({ entities: [anna] })

		await sync.storeResponse(async () => {
			await syncPages(page)
			return anna
		})

		expect(await listStored()).toMatchObject(expectedChildren)
	})
})

test("a late page does not undo a write's response", async () => {
	const { sync } = await device.signIn()
	const latePage = createDeferred()
	const requests = mockRoute("get", "/sync", async () => {
		await latePage.promise
		return buildSyncPage({ entities: [anna] })
	})
	const syncCompletion = sync.syncNow()
	await waitFor(() => expect(requests).toHaveLength(1))

	await sync.storeResponse(async () => ({ ...anna, firstName: "Anne" }))
	setApiReachable(false)
	latePage.resolve()
	await syncCompletion

	expect(await listStored()).toMatchObject([{ firstName: "Anne" }])
})

describe("a message from the socket", () => {
	const conversation = buildConversation()
	const first = buildMessage({ conversationId: conversation.id, sequenceNumber: 1 })
	const second = buildMessage({ conversationId: conversation.id, sequenceNumber: 2 })

	test("is stored when it is the next one", async () => {
		const { sync } = await device.signIn({ entities: [conversation, first] })

		await sync.storeNewMessage(second)

		expect(await listStored("message")).toEqual([first, second])
	})

	test("starts a sync when it leaves a gap", async () => {
		const { sync } = await device.signIn({ entities: [conversation] })
		publishChanges([first, second])

		await sync.storeNewMessage(second)

		await waitFor(async () => expect(await listStored("message")).toEqual([first, second]))
	})

	test("does not replace its deleted version", async () => {
		const deletedMessage = { ...first, text: "", isDeleted: true }
		const { sync } = await device.signIn({ entities: [conversation, deletedMessage] })

		await sync.storeNewMessage(first)

		expect(await listStored("message")).toEqual([deletedMessage])
	})
})
