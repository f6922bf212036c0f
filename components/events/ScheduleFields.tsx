import { useController, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { DateTimeField } from "@/components/ui/DateTimeField"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { moveStart, type EventFormValues } from "@/helpers/eventForm"
import { dayjs } from "@/lib/dayjs"

interface ScheduleFieldsProps {
	form: UseFormReturn<EventFormValues>
}

export function ScheduleFields({
	form: { control, getValues, setValue, trigger },
}: ScheduleFieldsProps) {
	const { t } = useTranslation()
	const start = useController({ control, name: "start" })
	const end = useController({ control, name: "end" })
	const isAllDay = useController({ control, name: "isAllDay" }).field
	const mode = isAllDay.value ? "date" : "datetime"

	function handleStartChange(date: Date) {
		const values = moveStart(getValues(), date)
		setValue("start", values.start)
		setValue("rsvpDeadline", values.rsvpDeadline)
		values.tasks.forEach(({ shift }, index) => setValue(`tasks.${index}.shift`, shift))
		setValue("end", values.end, { shouldValidate: true })
	}

	function handleAllDayChange(value: boolean) {
		isAllDay.onChange(value)
		void trigger("end")
	}

	return (
		<View className="gap-1">
			<DateTimeField
				label={t("events.editor.start")}
				mode={mode}
				value={new Date(start.field.value)}
				onChange={handleStartChange}
			/>
			{dayjs().isAfter(start.field.value, isAllDay.value ? "day" : "minute") && (
				<AppText variant="caption" color="warning">
					{t("events.editor.startInPast")}
				</AppText>
			)}
			<DateTimeField
				label={t("events.editor.end")}
				mode={mode}
				value={new Date(end.field.value)}
				error={end.fieldState.error?.message}
				onChange={(date) => setValue("end", date.toISOString(), { shouldValidate: true })}
			/>
			<View className="-my-2">
				<SwitchRow
					title={t("events.editor.allDay")}
					value={isAllDay.value}
					onChange={handleAllDayChange}
				/>
			</View>
		</View>
	)
}
