import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { isScheduled } from "@/helpers/events"
import type { EventEntity } from "@/types/api"
import { OpenSlotsNotice } from "./OpenSlotsNotice"
import { TaskRow } from "./TaskRow"

interface TaskSectionProps {
	event: EventEntity
}

export function TaskSection({ event }: TaskSectionProps) {
	const { t } = useTranslation()
	if (event.tasks.length === 0) return null

	return (
		<>
			<SectionTitle title={t("events.tasks.title")} />
			{event.canEdit && isScheduled(event) && <OpenSlotsNotice event={event} />}
			<ListCard>
				{event.tasks.map((task) => (
					<TaskRow key={task.id} event={event} task={task} />
				))}
			</ListCard>
			{event.canTakeTasks && <OfflineNotice message={t("events.tasks.needsConnection")} />}
		</>
	)
}
