import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import * as Clipboard from "expo-clipboard"
import { AppState, type AppStateStatus } from "react-native"
import { listPendingWrites } from "@/services/database/pendingWrites"
import { buildConversation, buildMessages } from "@/test/factories/conversations"
import { buildPerson, USER_ID } from "@/test/factories/people"
import { pressByRole } from "@/test/support/interactions"
import {
	buildErrorResponse,
	mockRoute,
	publishChanges,
	setApiReachable,
} from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"
import type { ConversationEntity } from "@/types/api"
import type { Entity } from "@/types/entities"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }))

const conversation = buildConversation({ lastReadSequenceNumber: 1 })

function renderThread(entities: Entity[], overrides: Partial<ConversationEntity> = {}) {
	return renderScreen("Conversation", {
		params: { conversationId: conversation.id },
		entities: [{ ...conversation, ...overrides }, ...entities],
	})
}

function setAppState(state: AppStateStatus) {
	for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
		if (type === "change") act(() => listener(state))
	}
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear())

test.each([
	["the app is in the background", () => setAppState("background"), () => setAppState("active")],
	[
		"another screen covers the thread",
		() => pressByRole("button", "Om samtalen"),
		() => pressByRole("button", "Tilbake"),
	],
])("a message stays unread while %s", async (_, hideThread, showThread) => {
	const requests = mockRoute("post", "/conversations/{conversation_id}/read", () => ({
		...conversation,
		lastReadSequenceNumber: 2,
	}))
	const { session } = await renderThread(buildMessages(conversation, [1]))
	await screen.findByText("Melding 1")
	await hideThread()

	publishChanges(buildMessages(conversation, [2]))
	await screen.findByText("Melding 2", { includeHiddenElements: true })
	expect(await act(() => session.database.read(listPendingWrites))).toEqual([])
	expect(requests).toEqual([])

	await showThread()
	await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ sequenceNumber: 2 }]))
})

describe("older messages", () => {
	const path = "/conversations/{conversation_id}/messages"
	const renderThirdMessage = (overrides = {}) =>
		renderThread(buildMessages(conversation, [3]), { lastReadSequenceNumber: 3, ...overrides })

	test("can be fetched again after a failure", async () => {
		mockRoute("get", path, () => buildErrorResponse(500, "internal_error"))
		await renderThirdMessage()
		await screen.findByText("Fikk ikke hentet eldre meldinger.")
		const requests = mockRoute("get", path, () => ({
			messages: buildMessages(conversation, [1, 2]),
			hasMore: false,
		}))

		await pressByRole("button", "Prøv igjen")

		expect(await screen.findByText("Melding 1")).toBeOnTheScreen()
		expect(requests.map(({ query }) => query)).toEqual([{ before: "3" }])
	})

	test("are said to need a connection while offline", async () => {
		mockRoute("get", path, () => buildErrorResponse(500, "internal_error"))
		const { session } = await renderThirdMessage()
		await screen.findByText("Fikk ikke hentet eldre meldinger.")

		act(() => setApiReachable(false))
		await act(session.refresh)

		expect(screen.getByText(/Eldre meldinger hentes når/)).toBeOnTheScreen()
	})

	test("from before the user joined are not requested", async () => {
		const requests = mockRoute("get", path, () => ({ messages: [], hasMore: false }))

		await renderThirdMessage({ firstSequenceNumber: 3 })

		expect(await screen.findByText(/etter at du ble med/)).toBeOnTheScreen()
		expect(requests).toEqual([])
	})
})

describe("the menu of a message", () => {
	test("copies the text", async () => {
		await renderThread(buildMessages(conversation, [1]))

		fireEvent(await screen.findByText("Melding 1"), "longPress")
		await pressByRole("button", "Kopier tekst")

		expect(await screen.findByText("Teksten er kopiert")).toBeOnTheScreen()
		expect(Clipboard.setStringAsync).toHaveBeenCalledWith("Melding 1")
	})

	test.each([
		["the user", buildPerson({ id: USER_ID }), /Slett melding/, /Rapporter/],
		["someone else", buildPerson(), /Rapporter/, /Slett melding/],
	])("from %s has only its own actions", async (_, sender, expectedName, absentName) => {
		await renderThread(buildMessages(conversation, [1], { sender }))

		fireEvent(await screen.findByText("Melding 1"), "longPress")

		expect(screen.getByRole("button", { name: expectedName })).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: absentName })).toBeNull()
	})
})

test("a blocked person's message is collapsed", async () => {
	const person = buildPerson()

	await renderThread([
		{ type: "block", id: person.id, person, createdAt: conversation.createdAt },
		...buildMessages(conversation, [1], { sender: person }),
	])

	expect(await screen.findByText("Vis")).toBeOnTheScreen()
	expect(screen.queryByText("Melding 1")).toBeNull()
})
