import { applyVote } from "@/helpers/polls"
import type { PollResult } from "@/types/api"
import type { PendingWrite } from "@/types/writes"
import { usePendingWrites } from "./usePendingWrites"

/** Returns the poll with the user's queued vote applied, and that vote. */
export function usePoll(
	announcementId: string,
	storedPoll: PollResult,
): { poll: PollResult; write: PendingWrite<"vote"> | undefined } {
	const write = usePendingWrites("vote").find((vote) => vote.announcementId === announcementId)
	return { poll: write ? applyVote(storedPoll, write.optionIndexes) : storedPoll, write }
}
