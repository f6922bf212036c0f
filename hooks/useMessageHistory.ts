import { useState } from "react"
import useSWR from "swr"
import { useSession } from "@/contexts/SessionContext"
import { getLastContiguousRun } from "@/helpers/thread"
import { unwrap } from "@/services/api/unwrap"
import { listMessagesFrom } from "@/services/database/conversations"
import type { ConversationEntity, MessageEntity } from "@/types/api"
import { useDatabaseQuery } from "./useDatabaseQuery"
import { useIsOnline } from "./useIsOnline"
import { useStore } from "./useStore"

const PAGE_SIZE = 50

export type HistoryStatus = "complete" | "partial" | "loading" | "offline" | "failed"

interface MessageHistory {
	/** Oldest first and without gaps, or undefined while reading. */
	messages: MessageEntity[] | undefined
	status: HistoryStatus
	loadOlderMessages: () => void
}

/**
 * Starts with the page that ends at `initialSequenceNumber`, and all later messages. Pages back
 * through the stored messages first, then the server's.
 */
export function useMessageHistory(
	{ id, firstSequenceNumber }: ConversationEntity,
	initialSequenceNumber: number,
): MessageHistory {
	const { api, sync } = useSession()
	const isOnline = useIsOnline()
	const resetCount = useStore(sync.resetCount)
	const [rangeStart, setRangeStart] = useState(initialSequenceNumber - PAGE_SIZE + 1)

	const { data } = useDatabaseQuery(
		["message"],
		["messageHistory", id, rangeStart],
		async (reader) => ({
			rangeStart,
			messages: getLastContiguousRun(await listMessagesFrom(reader, id, rangeStart)),
		}),
		{ keepPreviousData: true },
	)
	const oldestNumber = data?.messages[0]?.sequenceNumber ?? firstSequenceNumber
	const isComplete = oldestNumber <= firstSequenceNumber
	const isPageMissing = !isComplete && !!data && oldestNumber > data.rangeStart

	const request = useSWR(
		isPageMissing && isOnline ? ["messagePage", id, oldestNumber, resetCount] : null,
		() => {
			const params = { path: { conversation_id: id }, query: { before: oldestNumber } }
			return sync.storeResponse(() =>
				unwrap(api.GET("/conversations/{conversation_id}/messages", { params })),
			)
		},
	)

	function getStatus(): HistoryStatus {
		if (isComplete) return "complete"
		if (isPageMissing && !isOnline) return "offline"
		if (request.isValidating) return "loading"
		return request.error ? "failed" : "partial"
	}

	function loadOlderMessages(): void {
		if (isComplete || request.isValidating) return
		if (isPageMissing) void request.mutate()
		else setRangeStart(oldestNumber - PAGE_SIZE)
	}

	return { messages: data?.messages, status: getStatus(), loadOlderMessages }
}
