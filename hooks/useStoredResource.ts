import useSWR from "swr"
import { useSession } from "@/contexts/SessionContext"
import type { ApiClient } from "@/services/api/client"
import { getErrorMessage } from "@/services/api/errors"
import { unwrap, type ApiResult } from "@/services/api/unwrap"
import { useStore } from "./useStore"
import { useStoredValue } from "./useStoredValue"

interface ResourceOptions {
	enabled?: boolean
	/** The resource is fetched again when this changes, compared by value. */
	version?: unknown
}

interface StoredResource<Data> {
	data: Data | undefined
	errorMessage: string | null
	retry: () => void
}

/** Fetches server data that sync does not carry, and stores it until the user's access changes. */
export function useStoredResource<Data>(
	key: string,
	request: (api: ApiClient) => Promise<ApiResult<Data>>,
	{ enabled = true, version }: ResourceOptions = {},
): StoredResource<Data> {
	const { api, sync } = useSession()
	const resetCount = useStore(sync.resetCount)
	const [data] = useStoredValue<Data>("resources", key)
	const { error, mutate } = useSWR<void, unknown>(
		enabled ? ["resource", key, version, resetCount] : null,
		() => sync.storeResource(key, () => unwrap(request(api))),
		// A `version` that returns to an earlier value must be fetched again too.
		{ dedupingInterval: 0 },
	)

	return {
		data: enabled ? (data ?? undefined) : undefined,
		errorMessage: error ? getErrorMessage(error) : null,
		retry: () => void mutate(),
	}
}
