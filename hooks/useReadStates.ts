import { keyBy } from "es-toolkit"
import { useSession } from "@/contexts/SessionContext"
import { listReadStates, type ReadState } from "@/services/database/conversations"
import { useBlockedUserIds } from "./useBlockedUserIds"
import { useDatabaseQuery } from "./useDatabaseQuery"

/** Returns the read states by conversation id, or undefined while reading. */
export function useReadStates(): Record<string, ReadState> | undefined {
	const { userId } = useSession()
	const ignoredSenderIds = [userId, ...useBlockedUserIds()]

	return useDatabaseQuery(
		["conversation", "message", "write_queue:read"],
		["readStates", ...ignoredSenderIds],
		async (reader) =>
			keyBy(await listReadStates(reader, ignoredSenderIds), (state) => state.conversationId),
		{ keepPreviousData: true },
	).data
}
