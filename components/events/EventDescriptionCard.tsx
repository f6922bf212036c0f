import { useTranslation } from "react-i18next"
import { ReactionBar } from "@/components/posts/ReactionBar"
import { Card } from "@/components/ui/Card"
import { LinkedText } from "@/components/ui/LinkedText"
import type { EventEntity } from "@/types/api"
import { OrganizerRow } from "./OrganizerRow"

interface EventDescriptionCardProps {
	event: EventEntity
}

export function EventDescriptionCard({ event }: EventDescriptionCardProps) {
	const { t } = useTranslation()
	const { author, description, engagement } = event
	const canReact = !event.isReadOnly && !event.isSiblingOnly
	if (!author && !description) return null

	return (
		<Card className="gap-3">
			{author && <OrganizerRow organizer={author} roleLabel={t("events.detail.organizer")} />}
			{event.coOrganizers.map((person) => (
				<OrganizerRow
					key={person.id}
					organizer={person}
					roleLabel={t("events.detail.coOrganizer")}
				/>
			))}
			{!!description && <LinkedText selectable text={description} />}
			{(canReact || engagement.reactions.length > 0) && <ReactionBar post={event} />}
		</Card>
	)
}
