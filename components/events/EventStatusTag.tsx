import { useTranslation } from "react-i18next"
import { Tag } from "@/components/ui/Tag"
import { formatDeadline } from "@/helpers/eventDates"
import { isUnanswered, isUpcoming, listOwnTasks } from "@/helpers/events"
import { formatNames } from "@/helpers/names"
import type { EventEntity } from "@/types/api"
import { RsvpTag } from "./RsvpTag"

interface EventStatusTagProps {
	event: EventEntity
	showTaskTitles?: boolean
}

/** Shows the first that applies: cancelled, unanswered, the user's tasks, or the family's answer. */
export function EventStatusTag({ event, showTaskTitles = false }: EventStatusTagProps) {
	const { t } = useTranslation()
	const taskTitles = listOwnTasks(event).map((task) => task.title)
	const answers = event.ownRsvps.map((rsvp) => rsvp.answer)

	if (event.isCancelled) return <Tag tone="danger" label={t("events.cancellation.tag")} />
	if (!isUpcoming(event) || event.isReadOnly) return null
	if (isUnanswered(event) && event.rsvpDeadline) {
		return <Tag tone="primary" label={formatDeadline(event.rsvpDeadline)} />
	}
	if (isUnanswered(event)) return <RsvpTag answer={null} />
	if (taskTitles.length > 0) {
		const label = showTaskTitles
			? t("events.tasks.ownTitles", { titles: formatNames(taskTitles) })
			: t("events.tasks.own", { count: taskTitles.length })
		return <Tag tone="warning" label={label} />
	}
	if (answers.includes("yes")) return <RsvpTag answer="yes" />
	return answers.includes("no") ? <RsvpTag answer="no" /> : null
}
