import { useCallback, useMemo } from "react"
import { applyPendingRsvps } from "@/helpers/rsvps"
import type { EventEntity } from "@/types/api"
import { useEntities, useEntity } from "./useEntities"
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

/** Returns all events by ascending start with queued RSVPs applied, or undefined while reading. */
export function useEvents(): EventEntity[] | undefined {
	const events = useEntities("event")
	const applyOverlay = useRsvpOverlay()
	return useMemo(() => events?.map(applyOverlay), [events, applyOverlay])
}

/** Like `useEntity`, with queued RSVPs applied. */
export function useEvent(eventId: string): EventEntity | null | undefined {
	const event = useEntity("event", eventId)
	const applyOverlay = useRsvpOverlay()
	return useMemo(() => event && applyOverlay(event), [event, applyOverlay])
}
