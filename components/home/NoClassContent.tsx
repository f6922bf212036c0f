import { difference } from "es-toolkit"
import { PermissionPrompt } from "@/components/notifications/PermissionPrompt"
import { NoClassState } from "@/components/posts/NoClassState"
import type { Invitation } from "@/helpers/events"
import { getPlacementState } from "@/helpers/placements"
import type { FamilyAttention } from "@/hooks/useFamilyAttentionItems"
import { AttentionSection } from "./AttentionSection"
import { AwaitingApprovalState } from "./AwaitingApprovalState"
import { NoChildState } from "./NoChildState"

interface NoClassContentProps {
	hasChild: boolean
	invitations: Invitation[]
	familyItems: FamilyAttention[]
}

/** Home for a user who has no active class. */
export function NoClassContent({ hasChild, invitations, familyItems }: NoClassContentProps) {
	const pendingItems = familyItems
		.filter((item) => item.kind === "placement")
		.filter(({ placement }) => getPlacementState(placement) === "pending")
	const isAwaitingApproval = pendingItems.length > 0

	return (
		<>
			<AttentionSection
				invitations={invitations}
				familyItems={difference(familyItems, pendingItems)}
			/>
			{!hasChild && <NoChildState />}
			{hasChild && !isAwaitingApproval && <NoClassState />}
			{isAwaitingApproval && (
				<>
					<AwaitingApprovalState pendingItems={pendingItems} />
					<PermissionPrompt />
				</>
			)}
		</>
	)
}
