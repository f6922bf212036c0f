import { createApiClient } from "@/services/api/client"
import { SocketClient } from "@/services/socket/socketClient"
import { buildMessage } from "@/test/factories/conversations"
import { API_URL, mockRoute } from "@/test/support/mockApi"
import type { MessageEntity } from "@/types/api"
import { sendWrite } from "./sendWrite"

const message = buildMessage()
const { clientId, conversationId, text, sentAt } = message

async function sendWithAck(ack: MessageEntity | null) {
	const requests = mockRoute("post", "/conversations/{conversation_id}/messages", () => message)
	const socket = new SocketClient(async () => "")
	jest.spyOn(socket, "sendMessage").mockResolvedValue(ack)
	const result = await sendWrite(createApiClient(API_URL), socket, {
		kind: "message",
		clientId,
		conversationId,
		text,
		createdAt: sentAt,
		isFailed: false,
	})
	return { result, requests }
}

test("makes no request for a message that the socket acks", async () => {
	expect(await sendWithAck(message)).toEqual({ result: message, requests: [] })
})

test("sends a message without an ack over HTTP with the same clientId", async () => {
	expect(await sendWithAck(null)).toMatchObject({
		result: message,
		requests: [{ body: { clientId, text } }],
	})
})
