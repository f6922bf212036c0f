import { useController, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { DateTimeField } from "@/components/ui/DateTimeField"
import { shiftEnd, type EventFormValues } from "@/helpers/eventForm"
import { dayjs } from "@/lib/dayjs"

interface ScheduleFieldsProps {
	form: UseFormReturn<EventFormValues>
}

export function ScheduleFields({ form: { control, getValues, setValue } }: ScheduleFieldsProps) {
	const { t } = useTranslation()
	const start = useController({ control, name: "start" })
	const end = useController({ control, name: "end" })

	function handleStartChange(date: Date) {
		const shiftedEnd = shiftEnd(getValues(), date)
		setValue("start", date.toISOString())
		setValue("end", shiftedEnd, { shouldValidate: true })
	}

	return (
		<View className="gap-1">
			<DateTimeField
				label={t("events.editor.start")}
				value={new Date(start.field.value)}
				onChange={handleStartChange}
			/>
			{dayjs().isAfter(start.field.value) && (
				<AppText variant="caption" color="warning">
					{t("events.editor.startInPast")}
				</AppText>
			)}
			<DateTimeField
				label={t("events.editor.end")}
				value={new Date(end.field.value)}
				error={end.fieldState.error?.message}
				onChange={(date) => setValue("end", date.toISOString(), { shouldValidate: true })}
			/>
		</View>
	)
}
