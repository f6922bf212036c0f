import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { countOpenSlots, formatTask } from "@/helpers/events"
import type { EventEntity } from "@/types/api"

interface OpenSlotsNoticeProps {
	event: EventEntity
}

export function OpenSlotsNotice({ event }: OpenSlotsNoticeProps) {
	const { t } = useTranslation()
	const openTasks = event.tasks.filter((task) => task.takerCount < task.slots)

	if (openTasks.length === 0) {
		return <Notice tone="success" icon="checkmark-circle" message={t("events.tasks.allFilled")} />
	}

	const lines = [
		t("events.tasks.missing", { count: countOpenSlots(openTasks) }),
		...openTasks.map((task) => `${countOpenSlots([task])} × ${formatTask(task, event)}`),
	]
	return <Notice tone="warning" icon="people" message={lines.join("\n")} />
}
