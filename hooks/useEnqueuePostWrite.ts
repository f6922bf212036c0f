import type { Post } from "@/types/posts"
import type { Write } from "@/types/writes"
import { useEnqueue } from "./useEnqueue"
import { useNameDisclosure } from "./useNameDisclosure"

/** Like `useEnqueue`, for a write that shows the user's name to the audience of `post`. */
export function useEnqueuePostWrite(post: Post): (write: Write) => Promise<boolean> {
	const enqueue = useEnqueue()
	const confirmDisclosure = useNameDisclosure()

	return async (write) => (await confirmDisclosure(post.audience ?? {})) && enqueue(write)
}
