import type { FamilyAttention } from "@/hooks/useFamilyAttentionItems"
import { PendingRequestsItem } from "./approvals/PendingRequestsItem"
import { ReceivedInviteItem } from "./invites/ReceivedInviteItem"
import { PlacementItem } from "./placements/PlacementItem"

interface FamilyAttentionItemProps {
	item: FamilyAttention
}

/** One row of a `ListCard`. */
export function FamilyAttentionItem({ item }: FamilyAttentionItemProps) {
	switch (item.kind) {
		case "invite":
			return <ReceivedInviteItem invite={item.invite} />
		case "placement":
			return <PlacementItem placement={item.placement} child={item.child} />
		case "requests":
			return <PendingRequestsItem requests={item.requests} />
	}
}
