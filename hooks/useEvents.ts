import { useCallback, useMemo } from "react"
import { applyPendingRsvps } from "@/helpers/rsvps"
import { listEntities } from "@/services/database/entities"
import { listCurrentEvents } from "@/services/database/posts"
import type { EventEntity } from "@/types/api"
import { useDatabaseQuery } from "./useDatabaseQuery"
import { useOwnChildren } from "./useOwnChildren"
import { usePendingWrites } from "./usePendingWrites"
import { useProfile } from "./useProfile"

function useRsvpOverlay(): (event: EventEntity) => EventEntity {
	const writes = usePendingWrites("rsvp")
	const profile = useProfile()
	const children = useOwnChildren()

	return useCallback(
		(event) => applyPendingRsvps(event, writes, profile, children ?? []),
		[writes, profile, children],
	)
}

/**
 * Returns events by ascending start with queued RSVPs applied, or undefined while reading.
 * The range "current" omits those that had ended when they were read.
 */
export function useEvents(range: "current" | "all"): EventEntity[] | undefined {
	const { data: events } = useDatabaseQuery(["event"], ["events", range], (reader) =>
		range === "all" ? listEntities(reader, "event") : listCurrentEvents(reader),
	)
	const applyOverlay = useRsvpOverlay()
	return useMemo(() => events?.map(applyOverlay), [events, applyOverlay])
}

export function useEventWithPendingRsvps(event: EventEntity): EventEntity {
	const applyOverlay = useRsvpOverlay()
	return useMemo(() => applyOverlay(event), [event, applyOverlay])
}
