import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { DividedList } from "@/components/ui/DividedList"
import { formatDateTime } from "@/helpers/dates"
import { getPresetTime, listPresetOffsets, type ReminderTime } from "@/helpers/reminders"
import { dayjs } from "@/lib/dayjs"
import type { EventEntity } from "@/types/api"
import { CustomReminderForm } from "./CustomReminderForm"

interface ReminderOptionsProps {
	event: EventEntity
	value: ReminderTime | null
	onChange: (time: ReminderTime | null) => void
}

export function ReminderOptions({ event, value, onChange }: ReminderOptionsProps) {
	const { t } = useTranslation()
	const [selectedOffset, setSelectedOffset] = useState(value?.offset)

	return (
		<>
			<DividedList>
				<ChoiceRow
					title={t("reminders.none")}
					checked={!selectedOffset}
					onPress={() => onChange(null)}
				/>
				{listPresetOffsets(event).map((offset) => {
					const time = getPresetTime(offset, event)
					const isPast = dayjs().isAfter(time.at)
					return (
						<ChoiceRow
							key={offset}
							title={t(`reminders.offsets.${offset}`)}
							subtitle={isPast ? t("reminders.pastTime") : formatDateTime(time.at)}
							checked={offset === selectedOffset}
							disabled={isPast}
							onPress={() => onChange(time)}
						/>
					)
				})}
				<ChoiceRow
					title={t("reminders.offsets.custom")}
					checked={selectedOffset === "custom"}
					onPress={() => setSelectedOffset("custom")}
				/>
			</DividedList>
			{selectedOffset === "custom" && (
				<CustomReminderForm
					event={event}
					initialTime={value?.at}
					onSubmit={(at) => onChange({ offset: "custom", at })}
				/>
			)}
		</>
	)
}
