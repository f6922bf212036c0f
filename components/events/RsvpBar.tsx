import { View } from "react-native"
import { RSVP_STATUSES, type RsvpStatus } from "@/helpers/invitees"
import type { RsvpCounts } from "@/types/api"

export const RSVP_STATUS_CLASSES: Record<RsvpStatus, string> = {
	yes: "bg-success",
	no: "bg-danger",
	unanswered: "bg-border",
}

interface RsvpBarProps {
	counts: RsvpCounts
}

export function RsvpBar({ counts }: RsvpBarProps) {
	return (
		<View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
			{RSVP_STATUSES.filter((status) => counts[status] > 0).map((status) => (
				<View
					key={status}
					className={RSVP_STATUS_CLASSES[status]}
					style={{ flex: counts[status] }}
				/>
			))}
		</View>
	)
}
