import { getPlacementState } from "@/helpers/placements"
import type {
	ClassEntity,
	InviteEntity,
	PlacementEntity,
	PlacementRequestEntity,
} from "@/types/api"
import { useEntities } from "./useEntities"
import { useReceivedInvites } from "./useInvites"
import { useOwnChildren, type OwnChild } from "./useOwnChildren"

export type FamilyAttention = { id: string } & (
	| { kind: "invite"; invite: InviteEntity }
	| { kind: "placement"; placement: PlacementEntity; child: OwnChild }
	| { kind: "request"; request: PlacementRequestEntity; schoolClass: ClassEntity }
)

/** Returns the invites, placements and requests that await an answer, or undefined while reading. */
export function useFamilyAttentionItems(): FamilyAttention[] | undefined {
	const invites = useReceivedInvites()
	const children = useOwnChildren()
	const placements = useEntities("placement")
	const classes = useEntities("class")
	const requests = useEntities("placementRequest")
	if (!invites || !children || !placements || !classes || !requests) return undefined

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
	for (const request of requests) {
		const schoolClass = classes.find(({ id }) => id === request.classId)
		if (schoolClass && request.status === "pending") {
			items.push({ kind: "request", id: request.id, request, schoolClass })
		}
	}
	return items
}
