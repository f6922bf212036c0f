import { getPlacementState } from "@/helpers/placements"
import type { InviteEntity, PlacementEntity } from "@/types/api"
import { useEntities } from "./useEntities"
import { useReceivedInvites } from "./useInvites"
import { useOwnChildren, type OwnChild } from "./useOwnChildren"
import { usePendingRequests, type PendingRequest } from "./usePendingRequests"

export type FamilyAttention = { id: string } & (
	| { kind: "invite"; invite: InviteEntity }
	| { kind: "placement"; placement: PlacementEntity; child: OwnChild }
	| ({ kind: "request" } & PendingRequest)
	| { kind: "requests"; requests: PendingRequest[] }
)

/** Returns the invites, placements and requests that await an answer, or undefined while reading. */
export function useFamilyAttentionItems(): FamilyAttention[] | undefined {
	const invites = useReceivedInvites()
	const children = useOwnChildren()
	const placements = useEntities("placement")
	const requests = usePendingRequests()
	if (!invites || !children || !placements || !requests) return undefined

	const items: FamilyAttention[] = invites.map((invite) => ({
		kind: "invite",
		id: invite.id,
		invite,
	}))
	for (const placement of placements) {
		const child = children.find(({ id }) => id === placement.childId)
		const isResolved = ["active", "past"].includes(getPlacementState(placement))
		if (child && !isResolved) items.push({ kind: "placement", id: placement.id, placement, child })
	}
	if (requests.length > 1) items.push({ kind: "requests", id: "requests", requests })
	else if (requests[0]) items.push({ kind: "request", id: requests[0].request.id, ...requests[0] })
	return items
}
