import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "./AppText"
import { DatePill } from "./DatePill"
import { FieldError } from "./FieldError"

interface DateTimeFieldProps {
	label: string
	mode?: "datetime" | "date"
	value: Date | null
	/** The date that the picker opens on while `value` is null. Defaults to now. */
	initialDate?: Date
	/** Limits the day only. The form must validate the time. */
	minimumDate?: Date
	maximumDate?: Date
	error?: string
	onChange: (value: Date) => void
}

export function DateTimeField({
	label,
	mode = "datetime",
	value,
	initialDate = new Date(),
	minimumDate,
	maximumDate,
	error,
	onChange,
}: DateTimeFieldProps) {
	const { t } = useTranslation()
	const hasTime = mode === "datetime"
	const pillProps = { value, initialDate, onChange }

	return (
		<View className="gap-1.5">
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<AppText variant="bodyStrong">{label}</AppText>
				<View className="max-w-full flex-row flex-wrap gap-x-2">
					<DatePill
						mode="date"
						label={hasTime ? t("dates.dateLabel", { label }) : label}
						minimumDate={minimumDate}
						maximumDate={maximumDate}
						{...pillProps}
					/>
					{hasTime && (
						<DatePill mode="time" label={t("dates.timeLabel", { label })} {...pillProps} />
					)}
				</View>
			</View>
			<FieldError message={error} />
		</View>
	)
}
