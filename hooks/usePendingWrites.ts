import { useSession } from "@/contexts/SessionContext"
import { listFailedWrites, listPendingWrites } from "@/services/database/pendingWrites"
import type { PendingWrite, WriteKind } from "@/types/writes"
import { useDatabaseQuery } from "./useDatabaseQuery"
import { useScreenStore } from "./useScreenStore"

const READ_MARKER_KINDS: WriteKind[] = ["read", "notificationRead", "announcementRead"]
const NO_WRITES: never[] = []

/** Returns the queued writes of `kind`, oldest first. Failed ones are included. */
export function usePendingWrites<Kind extends WriteKind>(kind: Kind): PendingWrite<Kind>[] {
	return useScreenStore(useSession().writeCache.getStore(kind)) as PendingWrite<Kind>[]
}

export function useFailedWrites(): PendingWrite[] {
	return useDatabaseQuery(["write_queue"], ["failedWrites"], listFailedWrites).data ?? NO_WRITES
}

/** Returns the number of the user's changes that signing out would discard. */
export function useUnsentWriteCount(): number {
	const { data } = useDatabaseQuery(["write_queue"], ["unsentCount"], async (reader) => {
		const writes = await listPendingWrites(reader)
		return writes.filter(({ kind }) => !READ_MARKER_KINDS.includes(kind)).length
	})
	return data ?? 0
}
