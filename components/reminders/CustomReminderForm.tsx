import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/Button"
import { DateTimeField } from "@/components/ui/DateTimeField"
import { dayjs } from "@/lib/dayjs"
import type { EventEntity } from "@/types/api"

interface CustomReminderFormProps {
	event: EventEntity
	/** An ISO 8601 instant. */
	initialTime: string | undefined
	onSubmit: (at: string) => void
}

function getDefaultDate(event: EventEntity): Date {
	const date = dayjs(event.start).subtract(2, "hour")
	return (dayjs().isBefore(date) ? date : dayjs().add(10, "minute")).toDate()
}

export function CustomReminderForm({ event, initialTime, onSubmit }: CustomReminderFormProps) {
	const { t } = useTranslation()
	const [date, setDate] = useState(() =>
		initialTime ? new Date(initialTime) : getDefaultDate(event),
	)
	const [error, setError] = useState<string>()

	function handleChange(value: Date) {
		setDate(value)
		setError(undefined)
	}

	function handleSubmit() {
		const time = dayjs(date).startOf("minute")
		if (!dayjs().isBefore(time)) setError(t("reminders.pastTimeError"))
		else if (!time.isBefore(event.end)) setError(t("reminders.afterEndError"))
		else onSubmit(time.toISOString())
	}

	return (
		<View className="gap-3">
			<DateTimeField
				label={t("reminders.timeLabel")}
				value={date}
				minimumDate={new Date()}
				error={error}
				onChange={handleChange}
			/>
			<Button label={t("common.save")} onPress={handleSubmit} />
		</View>
	)
}
