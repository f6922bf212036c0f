import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatShortDate, formatTime } from "@/helpers/dates"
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
	/** Defaults to a short date with the weekday. */
	formatDate?: (value: Date) => string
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
	formatDate = formatShortDate,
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
						formatValue={formatDate}
						minimumDate={minimumDate}
						maximumDate={maximumDate}
						{...pillProps}
					/>
					{hasTime && (
						<DatePill
							mode="time"
							label={t("dates.timeLabel", { label })}
							formatValue={formatTime}
							{...pillProps}
						/>
					)}
				</View>
			</View>
			<FieldError message={error} />
		</View>
	)
}
