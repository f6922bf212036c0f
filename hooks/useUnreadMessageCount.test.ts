import { act, waitFor } from "@testing-library/react-native"
import { range } from "es-toolkit"
import { buildConversation, buildMessages } from "@/test/factories/conversations"
import { buildPerson, USER_ID } from "@/test/factories/people"
import { mockRoute, publishChanges, setApiReachable } from "@/test/support/mockApi"
import { renderHookSignedIn } from "@/test/support/render"
import type { Entity } from "@/types/entities"
import { useUnreadMessageCount } from "./useUnreadMessageCount"

const conversation = buildConversation({ lastReadSequenceNumber: 1 })

function renderCount(...entities: Entity[]) {
	return renderHookSignedIn(useUnreadMessageCount, { entities: [conversation, ...entities] })
}

test("leaves out read, own, deleted and blocked people's messages", async () => {
	const person = buildPerson()

	const { result } = await renderCount(
		{ type: "block", id: person.id, person, createdAt: conversation.createdAt },
		...buildMessages(conversation, [1, 2, 3]),
		...buildMessages(conversation, [4], { sender: buildPerson({ id: USER_ID }) }),
		...buildMessages(conversation, [5], { isDeleted: true }),
		...buildMessages(conversation, [6], { sender: person }),
	)

	await waitFor(() => expect(result.current).toBe(2))
})

test("counts unread messages that are older than the stored ones", async () => {
	const { result } = await renderCount(...buildMessages(conversation, range(31, 81)))

	await waitFor(() => expect(result.current).toBe(79))
})

test.each(["isMuted", "isReadOnly"])("leaves out a conversation with %s", async (flag) => {
	const other = buildConversation({ [flag]: true })

	const { result } = await renderCount(
		other,
		...buildMessages(other, [1, 2]),
		...buildMessages(conversation, [2]),
	)

	await waitFor(() => expect(result.current).toBe(1))
})

test("a queued read write lowers the count while offline", async () => {
	const { result, session } = await renderCount(...buildMessages(conversation, [2, 3, 4]))
	mockRoute("post", "/conversations/{conversation_id}/read", () => conversation)
	setApiReachable(false)

	await act(() =>
		session.queue.enqueueWrite({
			kind: "read",
			conversationId: conversation.id,
			sequenceNumber: 3,
		}),
	)

	await waitFor(() => expect(result.current).toBe(1))
})

test("a read position from another device clears the count", async () => {
	const { result } = await renderCount(...buildMessages(conversation, [2, 3, 4]))
	await waitFor(() => expect(result.current).toBe(3))

	publishChanges([{ ...conversation, lastReadSequenceNumber: 5 }])

	await waitFor(() => expect(result.current).toBe(0))
})
