import { useCallback } from "react"
import { useSession } from "@/contexts/SessionContext"
import { showErrorToast } from "@/services/api/errors"
import type { Write } from "@/types/writes"

/** Returns a function that queues a write. If it cannot be stored, it says so and returns false. */
export function useEnqueue(): (write: Write) => Promise<boolean> {
	const { queue } = useSession()

	return useCallback(
		async (write) => {
			try {
				await queue.enqueueWrite(write)
				return true
			} catch (error) {
				showErrorToast(error)
				return false
			}
		},
		[queue],
	)
}
