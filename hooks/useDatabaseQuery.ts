import { useLayoutEffect } from "react"
import useSWR, { useSWRConfig, type SWRConfiguration, type SWRResponse } from "swr"
import { useSession } from "@/contexts/SessionContext"
import type { Reader, Topic } from "@/services/database/database"

/** The queries that SWR may have cached, by SWR key. */
const queries = new Map<string, { topics: Topic[]; mountCount: number }>()

/**
 * Reads from the user's database, and again after each change to one of `topics`.
 * `key` holds a name for `read` and every value that it depends on. Null skips the query.
 */
export function useDatabaseQuery<Data>(
	topics: Topic[],
	key: (string | number | undefined)[] | null,
	read: (reader: Reader) => Promise<Data>,
	options?: Pick<SWRConfiguration, "keepPreviousData">,
): SWRResponse<Data, unknown> {
	const { database } = useSession()
	const swrKey = key && JSON.stringify({ topics, key })

	useLayoutEffect(() => {
		if (!swrKey) return
		const query = queries.get(swrKey) ?? { topics: JSON.parse(swrKey).topics, mountCount: 0 }
		queries.set(swrKey, query)
		query.mountCount += 1
		return () => {
			query.mountCount -= 1
		}
	}, [swrKey])

	return useSWR(swrKey, () => database.read(read), { revalidateIfStale: false, ...options })
}

/** Reruns the mounted queries on changed data, and evicts the others so that none mounts stale. */
export function useQueryInvalidation(): void {
	const { database } = useSession()
	const { mutate } = useSWRConfig()

	useLayoutEffect(
		() =>
			database.changes.subscribe((topics) => {
				// In the order of the changes, so that a write's result shows before its pending mark goes.
				const changedQueries = new Map(
					topics.flatMap((topic) =>
						[...queries].filter(([, query]) => query.topics.includes(topic)),
					),
				)
				for (const [swrKey, query] of changedQueries) {
					if (query.mountCount > 0) {
						void mutate(swrKey)
					} else {
						void mutate(swrKey, undefined)
						queries.delete(swrKey)
					}
				}
			}),
		[database, mutate],
	)
}
