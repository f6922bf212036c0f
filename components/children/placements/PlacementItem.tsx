import { getPlacementState } from "@/helpers/placements"
import { MembershipItem } from "./MembershipItem"
import { NewSchoolItem } from "./NewSchoolItem"
import { PendingPlacementItem } from "./PendingPlacementItem"
import { RejectedPlacementItem } from "./RejectedPlacementItem"
import { RolloverItem } from "./RolloverItem"
import type { PlacementItemProps } from "./types"

export function PlacementItem(props: PlacementItemProps) {
	switch (getPlacementState(props.placement)) {
		case "active":
		case "past":
			return <MembershipItem {...props} />
		case "needsNewSchool":
			return <NewSchoolItem {...props} />
		case "pending":
			return <PendingPlacementItem {...props} />
		case "rejected":
		case "removed":
			return <RejectedPlacementItem {...props} />
		case "rollover":
			return <RolloverItem {...props} />
	}
}
