import { useTranslation } from "react-i18next"
import { NoClassState } from "@/components/posts/NoClassState"
import { EmptyState } from "@/components/ui/EmptyState"
import type { EventFilter } from "@/helpers/eventList"

interface EventListEmptyStateProps {
	filter: EventFilter
	hasClass: boolean
	onCreate: () => void
	onShowUpcoming: () => void
}

export function EventListEmptyState({
	filter,
	hasClass,
	onCreate,
	onShowUpcoming,
}: EventListEmptyStateProps) {
	const { t } = useTranslation()
	if (!hasClass) return <NoClassState illustration="calendar" />

	return (
		<EmptyState
			illustration="calendar"
			title={t(`events.list.empty.${filter}.title`)}
			message={t(`events.list.empty.${filter}.message`)}
			action={
				filter === "upcoming"
					? { label: t("events.editor.newTitle"), icon: "add", onPress: onCreate }
					: { label: t("events.list.showUpcoming"), onPress: onShowUpcoming }
			}
		/>
	)
}
