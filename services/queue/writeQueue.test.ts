import { waitFor } from "@testing-library/react-native"
import { listEntities } from "@/services/database/entities"
import { listPendingWrites } from "@/services/database/pendingWrites"
import { getValue, setValue } from "@/services/database/values"
import { buildConversation, buildMessage } from "@/test/factories/conversations"
import { createDeferred } from "@/test/support/deferred"
import { buildErrorResponse, mockRoute, setApiReachable } from "@/test/support/mockApi"
import { TestDevice } from "@/test/support/session"
import { getTextDraftKey } from "./textDrafts"

const conversation = buildConversation()
const conversationId = conversation.id
let device: TestDevice

beforeEach(async () => {
	device = new TestDevice()
	await device.signIn({ entities: [conversation] })
})

/** `intercept` can delay the answer, or replace it by returning a response. */
function mockMessageRoute(intercept: (text: string) => unknown = () => {}) {
	let sequenceNumber = 0
	return mockRoute("post", "/conversations/{conversation_id}/messages", async ({ body }) => {
		const response = await intercept(body.text)
		if (response instanceof Response) return response
		return buildMessage({
			...body,
			id: body.clientId,
			conversationId,
			sequenceNumber: ++sequenceNumber,
		})
	})
}

function mockRsvpRoute() {
	return mockRoute("put", "/events/{event_id}/rsvps/{child_id}", () => new Response())
}

async function enqueueMessages(...texts: string[]) {
	for (const text of texts)
		await device.session.queue.enqueueWrite({ kind: "message", conversationId, text })
}

function enqueueRsvp(answer: "yes" | "no") {
	return device.session.queue.enqueueWrite({ kind: "rsvp", eventId: "e", childId: "c", answer })
}

function listWrites() {
	return device.session.database.read(listPendingWrites)
}

async function listStoredTexts() {
	const messages = await device.session.database.read((reader) => listEntities(reader, "message"))
	return messages.map((message) => message.text)
}

/** Flushing at each poll skips the backoff. */
function flushUntil(assert: () => unknown) {
	return waitFor(
		async () => {
			void device.session.queue.flush()
			await assert()
		},
		{ interval: 5, timeout: 20_000 },
	)
}

const flushUntilEmpty = () => flushUntil(async () => expect(await listWrites()).toEqual([]))

test("sends offline writes in order although the first request is slow", async () => {
	const firstResponse = createDeferred()
	const messageRequests = mockMessageRoute((text) => text === "1" && firstResponse.promise)
	const rsvpRequests = mockRsvpRoute()
	setApiReachable(false)
	await enqueueMessages("1", "2", "3")
	await enqueueRsvp("yes")
	await enqueueRsvp("no")

	setApiReachable(true)
	await flushUntil(() => expect(messageRequests).not.toEqual([]))
	await device.session.refresh()
	expect(messageRequests).toHaveLength(1)
	firstResponse.resolve()
	await flushUntilEmpty()

	expect(await listStoredTexts()).toEqual(["1", "2", "3"])
	expect(rsvpRequests.at(-1)?.body.answer).toBe("no")
})

test("repeats a write with its clientId after a lost reply and a restart", async () => {
	const lostRequests = mockMessageRoute(() => Response.error())
	await enqueueMessages("Hei")
	await waitFor(() => expect(lostRequests).not.toEqual([]))

	await device.restartApp()
	const requests = mockMessageRoute()
	await flushUntilEmpty()

	expect(requests.map(({ body }) => body.clientId)).toEqual([lostRequests[0]?.body.clientId])
	expect(await listStoredTexts()).toEqual(["Hei"])
})

test("sends 200 offline messages once each and in order after a restart", async () => {
	const texts = Array.from({ length: 200 }, (_, index) => String(index))
	const failedRequests = mockMessageRoute(() => Response.error())
	await enqueueMessages(...texts)
	await waitFor(() => expect(failedRequests).not.toEqual([]))

	await device.restartApp()
	const requests = mockMessageRoute()
	await flushUntilEmpty()

	expect(requests.map(({ body }) => body.text)).toEqual(texts)
})

test.each([403, 422])("moves a write rejected with %i to the draft and goes on", async (status) => {
	const { database, queue } = device.session
	const draftKey = getTextDraftKey(conversationId)
	await database.write((transaction) => setValue(transaction, "drafts", draftKey, "typed"))
	const handleRejection = jest.fn()
	queue.rejections.subscribe(handleRejection)
	mockMessageRoute((text) => text === "b" && buildErrorResponse(status, "forbidden"))

	await enqueueMessages("a", "b", "c")
	await flushUntilEmpty()

	expect(await listStoredTexts()).toEqual(["a", "c"])
	expect(await database.read((reader) => getValue(reader, "drafts", draftKey))).toBe("typed\nb")
	expect(handleRejection.mock.calls).toEqual([
		[{ error: expect.objectContaining({ status }), draft: "typed\nb" }],
	])
})

test.each([408, 429, 502, 503, 504])("keeps retrying a write that gets %i", async (status) => {
	const requests = mockMessageRoute(() => new Response("<html>", { status }))

	await enqueueMessages("a")
	await flushUntil(() => expect(requests.length).toBeGreaterThan(6))

	expect(await listWrites()).toMatchObject([{ text: "a", isFailed: false }])
})

describe("after five answers with status 500", () => {
	async function createFailedWrite() {
		const requests = mockMessageRoute(
			(text) => text === "a" && buildErrorResponse(500, "internal_error"),
		)
		await enqueueMessages("a", "b")
		await flushUntil(async () => expect(await listWrites()).toHaveLength(1))
		return { requests, clientId: requests[0]!.body.clientId }
	}

	test("the write is failed and the queue moves on", async () => {
		const { requests } = await createFailedWrite()

		expect(requests.map(({ body }) => body.text).join("")).toBe("aaaaab")
		expect(await listWrites()).toMatchObject([{ text: "a", isFailed: true }])
	})

	test("the write can be retried", async () => {
		const { clientId } = await createFailedWrite()
		mockMessageRoute()

		await device.session.queue.retryWrite(clientId)

		await waitFor(async () => expect(await listStoredTexts()).toContain("a"))
	})

	test("the write can be discarded", async () => {
		const { clientId } = await createFailedWrite()

		await device.session.queue.discardWrite(clientId)

		expect(await listWrites()).toEqual([])
	})

	test("a new answer replaces a failed one", async () => {
		mockRoute("put", "/events/{event_id}/rsvps/{child_id}", () =>
			buildErrorResponse(500, "internal_error"),
		)
		await enqueueRsvp("yes")
		await flushUntil(async () => expect(await listWrites()).toMatchObject([{ isFailed: true }]))
		const requests = mockRsvpRoute()

		await enqueueRsvp("no")
		await flushUntilEmpty()

		expect(requests.map(({ body }) => body.answer)).toEqual(["no"])
	})
})
