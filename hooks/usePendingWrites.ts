import { useMemo } from "react"
import { listPendingWrites } from "@/services/database/pendingWrites"
import type { PendingWrite, WriteKind } from "@/types/writes"
import { useDatabaseQuery } from "./useDatabaseQuery"

const READ_MARKER_KINDS: WriteKind[] = ["read", "notificationRead", "announcementRead"]

/** Returns the queued writes of `kind`, or of all kinds, oldest first. Failed ones are included. */
export function usePendingWrites<Kind extends WriteKind>(kind?: Kind): PendingWrite<Kind>[] {
	const { data } = useDatabaseQuery(["write_queue"], ["pendingWrites"], listPendingWrites)

	return useMemo(
		() => (data ?? []).filter((write): write is PendingWrite<Kind> => !kind || write.kind === kind),
		[data, kind],
	)
}

/** Returns the number of the user's changes that signing out would discard. */
export function useUnsentWriteCount(): number {
	return usePendingWrites().filter(({ kind }) => !READ_MARKER_KINDS.includes(kind)).length
}
