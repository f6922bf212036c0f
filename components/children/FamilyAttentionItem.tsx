import type { FamilyAttention } from "@/hooks/useFamilyAttentionItems"
import { PendingRequestsItem } from "./approvals/PendingRequestsItem"
import { PlacementRequestItem } from "./approvals/PlacementRequestItem"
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
		case "request":
			return <PlacementRequestItem request={item.request} schoolClass={item.schoolClass} />
		case "requests":
			return <PendingRequestsItem requests={item.requests} />
	}
}
