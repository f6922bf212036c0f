import { Card } from "@/components/ui/Card"
import { canAttend, isScheduled, isUnanswered } from "@/helpers/events"
import { useEventWithPendingRsvps } from "@/hooks/useEvents"
import { useOwnChildren } from "@/hooks/useOwnChildren"
import type { EventEntity } from "@/types/api"
import { InviteeSummary } from "./InviteeSummary"
import { RsvpDeadline } from "./RsvpDeadline"
import { RsvpReminderButton } from "./RsvpReminderButton"
import { RsvpRow } from "./RsvpRow"

interface RsvpCardProps {
	event: EventEntity
}

export function RsvpCard({ event: storedEvent }: RsvpCardProps) {
	// Applied here, so that an answer renders only this card.
	const event = useEventWithPendingRsvps(storedEvent)
	const children = useOwnChildren()

	return (
		<Card className="gap-3">
			{!!event.rsvpDeadline && canAttend(event) && (
				<RsvpDeadline deadline={event.rsvpDeadline} isUnanswered={isUnanswered(event)} />
			)}
			{children?.map((child) => {
				const rsvp = event.ownRsvps.find(({ childId }) => childId === child.id)
				return rsvp && <RsvpRow key={child.id} event={event} rsvp={rsvp} child={child} />
			})}
			{event.counts && <InviteeSummary event={event} counts={event.counts} />}
			{event.canEdit && isScheduled(event) && !!event.counts?.unanswered && (
				<RsvpReminderButton event={event} />
			)}
		</Card>
	)
}
