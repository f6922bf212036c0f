import type { ApiClient } from "@/services/api/client"
import { unwrap, type ApiResult } from "@/services/api/unwrap"
import type { SocketClient } from "@/services/socket/socketClient"
import type { MessageSendFrame } from "@/types/api"
import type { PendingWrite } from "@/types/writes"

function buildTextBody({
	clientId,
	text,
	photo,
}: PendingWrite<"message" | "comment">): Pick<MessageSendFrame, "clientId" | "text" | "photoId"> {
	return { clientId, text, photoId: photo?.id }
}

function sendOverHttp(api: ApiClient, write: PendingWrite): Promise<ApiResult<unknown>> {
	switch (write.kind) {
		case "message":
			return api.POST("/conversations/{conversation_id}/messages", {
				params: { path: { conversation_id: write.conversationId } },
				body: buildTextBody(write),
			})
		case "read":
			return api.POST("/conversations/{conversation_id}/read", {
				params: { path: { conversation_id: write.conversationId } },
				body: { sequenceNumber: write.sequenceNumber },
			})
		case "notificationRead":
			return api.POST("/notifications/read", { body: { ids: write.ids } })
		case "rsvp":
			return api.PUT("/events/{event_id}/rsvps/{child_id}", {
				params: { path: { event_id: write.eventId, child_id: write.childId } },
				body: { answer: write.answer },
			})
		case "comment":
			return api.POST("/posts/{post_id}/comments", {
				params: { path: { post_id: write.postId } },
				body: buildTextBody(write),
			})
		case "vote":
			return api.PUT("/announcements/{announcement_id}/vote", {
				params: { path: { announcement_id: write.announcementId } },
				body: { optionIndexes: write.optionIndexes },
			})
		case "payment":
			return api.PUT("/announcements/{announcement_id}/payment", {
				params: { path: { announcement_id: write.announcementId } },
				body: { vippsNumber: write.vippsNumber },
			})
		case "announcementRead":
			return api.POST("/announcements/read", { body: { ids: write.ids } })
		case "reaction":
			return api.PUT("/posts/{post_id}/reaction", {
				params: { path: { post_id: write.postId } },
				body: { emoji: write.emoji },
			})
		case "preferences":
			return api.PATCH("/me", { body: write.changes })
	}
}

/** Returns the server's response. A message that gets no ack on the socket goes over HTTP. */
export async function sendWrite(
	api: ApiClient,
	socket: SocketClient,
	write: PendingWrite,
): Promise<unknown> {
	if (write.kind === "message") {
		const { conversationId } = write
		const message = await socket.sendMessage({ conversationId, ...buildTextBody(write) })
		if (message) return message
	}
	return unwrap(sendOverHttp(api, write))
}
