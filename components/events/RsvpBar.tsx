import { View } from "react-native"
import { RSVP_STATUSES } from "@/helpers/invitees"
import type { RsvpCounts } from "@/types/api"

const SEGMENT_CLASSES = { yes: "bg-success", no: "bg-danger", unanswered: "bg-border" }

interface RsvpBarProps {
	counts: RsvpCounts
}

export function RsvpBar({ counts }: RsvpBarProps) {
	return (
		<View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
			{RSVP_STATUSES.filter((status) => counts[status] > 0).map((status) => (
				<View key={status} className={SEGMENT_CLASSES[status]} style={{ flex: counts[status] }} />
			))}
		</View>
	)
}
