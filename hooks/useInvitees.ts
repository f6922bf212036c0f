import { mergeOwnRsvps } from "@/helpers/rsvps"
import type { EventEntity, Invitee } from "@/types/api"
import { useEntity } from "./useEntities"
import { useOwnChildren } from "./useOwnChildren"
import { useStoredResource } from "./useStoredResource"

interface InviteeResource {
	/** Undefined until the names of a grade or school event have been fetched once. */
	invitees: Invitee[] | undefined
	errorMessage: string | null
	retry: () => void
}

export function useInvitees(event: EventEntity): InviteeResource {
	const children = useOwnChildren()
	// `event.counts` includes queued answers, which the server's list does not have yet.
	const storedCounts = useEntity("event", event.id)?.counts
	const { data, ...resource } = useStoredResource(
		`invitees:${event.id}`,
		(api) => api.GET("/events/{event_id}/invitees", { params: { path: { event_id: event.id } } }),
		{ enabled: !event.invitees, version: storedCounts },
	)
	const fetchedInvitees = data && mergeOwnRsvps(data.invitees, event.ownRsvps, children ?? [])

	return { ...resource, invitees: event.invitees ?? fetchedInvitees }
}
