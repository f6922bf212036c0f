import { act, waitFor } from "@testing-library/react-native"
import { getValue } from "@/services/database/values"
import { buildErrorResponse, mockRoute } from "@/test/support/mockApi"
import { renderHookSignedIn } from "@/test/support/render"
import { useDraft, useTextDraft } from "./useStoredValue"

test("renders a draft synchronously and stores it", async () => {
	const { result, session } = await renderHookSignedIn(() => useDraft<{ title: string }>("event"))

	act(() => result.current[1]({ title: "Dugnad" }))

	expect(result.current[0]).toEqual({ title: "Dugnad" })
	const draft = await act(() =>
		session.database.read((reader) => getValue(reader, "drafts", "event")),
	)
	expect(draft).toEqual({ title: "Dugnad" })
})

test("puts a rejected message back in the open composer", async () => {
	mockRoute("post", "/conversations/{conversation_id}/messages", () =>
		buildErrorResponse(403, "forbidden"),
	)
	const { result, session } = await renderHookSignedIn(() => useTextDraft("a"))

	await act(() => session.queue.enqueueWrite({ kind: "message", conversationId: "a", text: "Hei" }))

	await waitFor(() => expect(result.current[0]).toBe("Hei"))
})
