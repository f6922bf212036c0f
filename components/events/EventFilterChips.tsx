import { compact } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { EVENT_FILTERS, type EventFilter } from "@/helpers/eventList"

interface EventFilterChipsProps {
	value: EventFilter
	unansweredCount: number
	onChange: (filter: EventFilter) => void
}

export function EventFilterChips({ value, unansweredCount, onChange }: EventFilterChipsProps) {
	const { t } = useTranslation()

	return (
		<ChipRow>
			{EVENT_FILTERS.map((filter) => (
				<Chip
					key={filter}
					label={compact([
						t(`events.list.filters.${filter}`),
						filter === "unanswered" && unansweredCount,
					]).join(" · ")}
					selected={filter === value}
					onPress={() => onChange(filter)}
				/>
			))}
		</ChipRow>
	)
}
