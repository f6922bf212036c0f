import { useRef, useState } from "react"
import { useSession } from "@/contexts/SessionContext"
import type { ApiClient } from "@/services/api/client"
import { getErrorMessage, showErrorToast } from "@/services/api/errors"
import { unwrap, type ApiResult } from "@/services/api/unwrap"
import { removeEntities } from "@/services/database/entities"
import { extractEntities } from "@/services/database/entityIndex"
import type { EntityReference } from "@/types/api"

interface MutationOptions<Data> {
	/** Called once the entities in the response are stored. */
	onSuccess?: (data: Data) => void
	/** Replaces the error toast. */
	onError?: (error: unknown) => void
	/** The entity that the request deletes. */
	removedEntity?: EntityReference
}

interface Mutation<Arguments extends unknown[]> {
	/** Resolves to whether the request succeeded. A call made while one is running is ignored. */
	mutate: (...args: Arguments) => Promise<boolean>
	isMutating: boolean
	errorMessage: string | null
}

/** For a write that needs a connection. Writes that can wait go through `useEnqueue`. */
export function useMutation<Data, Arguments extends unknown[]>(
	request: (api: ApiClient, ...args: Arguments) => Promise<ApiResult<Data>>,
	{ onSuccess, onError = showErrorToast, removedEntity }: MutationOptions<Data> = {},
): Mutation<Arguments> {
	const { api, sync } = useSession()
	const [isMutating, setIsMutating] = useState(false)
	const [errorMessage, setErrorMessage] = useState<string | null>(null)
	// State would not stop a second tap that comes before the next render.
	const isRunning = useRef(false)

	async function mutate(...args: Arguments): Promise<boolean> {
		if (isRunning.current) return false
		isRunning.current = true
		setIsMutating(true)
		setErrorMessage(null)
		try {
			const data = await sync.storeResponse(
				() => unwrap(request(api, ...args)),
				removedEntity && ((transaction) => removeEntities(transaction, [removedEntity])),
			)
			onSuccess?.(data)

			const syncCompletion = sync.syncNow()
			const isResultStored = removedEntity || extractEntities(data).length > 0
			if (!isResultStored) await syncCompletion
			return true
		} catch (error) {
			setErrorMessage(getErrorMessage(error))
			onError(error)
			// A rejection often means that the screen shows outdated data.
			sync.scheduleSync()
			return false
		} finally {
			isRunning.current = false
			setIsMutating(false)
		}
	}

	return { mutate, isMutating, errorMessage }
}
