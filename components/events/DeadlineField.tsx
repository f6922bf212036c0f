import { useController, useWatch, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { DateTimeField } from "@/components/ui/DateTimeField"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { formatIsoDate } from "@/helpers/dates"
import { getDefaultDeadline, type EventFormValues } from "@/helpers/eventForm"
import { dayjs } from "@/lib/dayjs"

interface DeadlineFieldProps {
	control: Control<EventFormValues>
}

export function DeadlineField({ control }: DeadlineFieldProps) {
	const { t } = useTranslation()
	const { field, fieldState } = useController({ control, name: "rsvpDeadline" })
	const start = useWatch({ control, name: "start" })

	return (
		<View>
			<SwitchRow
				title={t("events.editor.hasDeadline")}
				value={!!field.value}
				onChange={(hasDeadline) => field.onChange(hasDeadline ? getDefaultDeadline(start) : null)}
			/>
			{!!field.value && (
				<View className="pb-3">
					<DateTimeField
						mode="date"
						label={t("events.editor.deadline")}
						value={dayjs(field.value).toDate()}
						maximumDate={new Date(start)}
						error={fieldState.error?.message}
						onChange={(date) => field.onChange(formatIsoDate(date))}
					/>
				</View>
			)}
		</View>
	)
}
