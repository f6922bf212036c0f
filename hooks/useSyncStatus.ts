import { useSyncExternalStore } from "react"
import { useSession } from "@/contexts/SessionContext"
import { getErrorMessage } from "@/services/api/errors"
import { useStore } from "./useStore"

interface SyncStatus {
	/** True until the first snapshot is complete. An empty list means nothing before then. */
	isFirstLoad: boolean
	/** True while a sync has run for more than 2 seconds. */
	isSlow: boolean
	errorMessage: string | null
	refresh: () => Promise<void>
}

export function useSyncStatus(): SyncStatus {
	const { sync, refresh } = useSession()
	const isFirstLoad = useStore(sync.isFirstLoad)
	const isSlow = useStore(sync.isSlow)
	// Each failed retry has a new error object, but the same message.
	const errorMessage = useSyncExternalStore(sync.error.subscribe, () => {
		const error = sync.error.getValue()
		return error ? getErrorMessage(error) : null
	})

	return { isFirstLoad, isSlow, errorMessage, refresh }
}
