import { act, fireEvent, screen } from "@testing-library/react-native"
import type { Session } from "@/services/session/session"
import { buildFamily } from "@/test/factories/classes"
import { buildConversation, buildMessage } from "@/test/factories/conversations"
import { buildEvent } from "@/test/factories/events"
import { buildAnnouncement } from "@/test/factories/posts"
import { sendServerFrame } from "@/test/support/fakeWebSocket"
import { mockRoute, publishChanges } from "@/test/support/mockApi"
import { renderedNames } from "@/test/support/renderProfiler"
import { renderScreen } from "@/test/support/renderScreen"

function mockScreen(path: string) {
	return require("@/test/support/renderProfiler").profileComponents(`@/screens/${path}`)
}

jest.mock("@/screens/announcements/AnnouncementListScreen", () =>
	mockScreen("announcements/AnnouncementListScreen"),
)
jest.mock("@/screens/conversations/ConversationListScreen", () =>
	mockScreen("conversations/ConversationListScreen"),
)
jest.mock("@/screens/events/EventListScreen", () => mockScreen("events/EventListScreen"))
jest.mock("@/screens/home/HomeScreen", () => mockScreen("home/HomeScreen"))
jest.mock("@/screens/settings/MoreScreen", () => mockScreen("settings/MoreScreen"))

const conversation = buildConversation()
const message = buildMessage({ conversationId: conversation.id })

async function renderAllTabs() {
	const { session } = await renderScreen("Home", {
		entities: [...buildFamily().entities, buildEvent(), buildAnnouncement(), conversation],
	})
	for (const name of ["Oppslag", "Kalender", "Mer", "Meldinger"]) {
		await act(async () => fireEvent.press(screen.getByRole("tab", { name })))
	}
	return session
}

function startIdlePeriod() {
	const [callback] = jest.mocked(requestIdleCallback).mock.lastCall!
	return act(async () => callback({ didTimeout: false, timeRemaining: () => 50 }))
}

/** Returns the tabs that render between the message's arrival and the end of the next sync. */
async function deliverMessage({ sync }: Session) {
	await act(sync.syncNow)
	renderedNames.clear()
	await act(async () => sendServerFrame({ type: "message.new", message }))
	publishChanges([message])
	await act(sync.syncNow)
	return [...renderedNames]
}

test("an incoming message renders no tab but the conversation list", async () => {
	const session = await renderAllTabs()

	expect(await deliverMessage(session)).toEqual(["ConversationListScreen"])
	expect(screen.getByRole("tab", { name: /Meldinger.*1/ })).toBeOnTheScreen()
})

test("reading an incoming message renders no tab but the conversation list", async () => {
	const requests = mockRoute("post", "/conversations/{conversation_id}/read", () => ({
		...conversation,
		lastReadSequenceNumber: 1,
	}))
	const session = await renderAllTabs()
	await act(async () => fireEvent.press(screen.getByText("Dugnad")))

	expect(await deliverMessage(session)).toEqual(["ConversationListScreen"])
	expect(requests).toHaveLength(1)
})

test("each idle period mounts one more tab", async () => {
	await renderScreen("Home", { entities: buildFamily().entities })
	await screen.findByText("Siste oppslag")
	renderedNames.clear()

	await startIdlePeriod()

	expect([...renderedNames].filter((name) => name !== "HomeScreen")).toEqual([
		"ConversationListScreen",
	])
})

test("a change of tab renders no screen that is mounted", async () => {
	await renderAllTabs()
	renderedNames.clear()

	await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Kalender" })))

	expect([...renderedNames]).toEqual([])
})
