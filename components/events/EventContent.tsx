import { useTranslation } from "react-i18next"
import { CommentSection } from "@/components/posts/CommentSection"
import { Notice } from "@/components/ui/Notice"
import type { EventEntity } from "@/types/api"
import { EventDescriptionCard } from "./EventDescriptionCard"
import { EventPhotoSection } from "./EventPhotoSection"
import { EventSummary } from "./EventSummary"
import { RsvpCard } from "./RsvpCard"
import { TaskSection } from "./TaskSection"

interface EventContentProps {
	event: EventEntity
}

export function EventContent({ event }: EventContentProps) {
	const { t } = useTranslation()

	return (
		<>
			<EventSummary event={event} />
			{event.isCancelled && (
				<Notice tone="danger" icon="close-circle" message={t("errors.event_cancelled")} />
			)}
			<RsvpCard event={event} />
			<EventDescriptionCard event={event} />
			<TaskSection event={event} />
			{event.isSiblingOnly ? (
				<Notice icon="lock-closed" message={t("events.detail.siblingOnly")} />
			) : (
				<>
					<EventPhotoSection event={event} />
					<CommentSection post={event} />
				</>
			)}
		</>
	)
}
