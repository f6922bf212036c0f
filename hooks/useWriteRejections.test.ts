import { act } from "@testing-library/react-native"
import * as Clipboard from "expo-clipboard"
import { buildEvent } from "@/test/factories/events"
import { pressByRole } from "@/test/support/interactions"
import { buildErrorResponse, mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }))

const deletedEventId = buildEvent().id
const text = "Vi tar med ved"

beforeEach(async () => {
	jest.mocked(Clipboard.setStringAsync).mockClear()
	mockRoute("post", "/posts/{post_id}/comments", () => buildErrorResponse(403, "forbidden"))
	const { session } = await renderScreen("EventDetail", { params: { eventId: deletedEventId } })
	await act(() => session.queue.enqueueWrite({ kind: "comment", postId: deletedEventId, text }))
})

test("a comment on a deleted post can be copied when it is rejected", async () => {
	await pressByRole("button", "Kopier tekst")

	expect(Clipboard.setStringAsync).toHaveBeenCalledWith(text)
})

test("a rejected comment can be copied later from the deleted post's screen", async () => {
	await pressByRole("button", "Lukk")

	await pressByRole("button", "Kopier teksten du ikke fikk sendt")

	expect(Clipboard.setStringAsync).toHaveBeenCalledWith(text)
})
