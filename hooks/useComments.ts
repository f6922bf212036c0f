import { appendPendingComments, type PostComment } from "@/helpers/comments"
import type { PendingWrite } from "@/types/writes"
import { useEntities } from "./useEntities"
import { usePendingWrites } from "./usePendingWrites"
import { useProfile } from "./useProfile"

export function usePendingComments(postId: string): PendingWrite<"comment">[] {
	return usePendingWrites("comment").filter((write) => write.postId === postId)
}

/** Returns a post's comments, queued ones included, oldest first, or undefined while reading. */
export function useComments(postId: string): PostComment[] | undefined {
	const comments = useEntities("comment", postId)
	const writes = usePendingComments(postId)
	const profile = useProfile()
	return comments && appendPendingComments(comments, writes, profile)
}
