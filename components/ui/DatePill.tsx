import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useServices } from "@/contexts/ServicesContext"
import { formatShortDate, formatTime } from "@/helpers/dates"
import { AppText } from "./AppText"
import type { DatePickerProps } from "./NativeDatePicker"

const MODES = {
	date: { formatValue: formatShortDate, placeholderKey: "dates.selectDate" },
	time: { formatValue: formatTime, placeholderKey: "dates.selectTime" },
} as const

type DatePillProps = Omit<DatePickerProps, "valueText" | "children">

export function DatePill(props: DatePillProps) {
	const { t } = useTranslation()
	const { DatePicker } = useServices()
	const { formatValue, placeholderKey } = MODES[props.mode]
	const valueText = props.value ? formatValue(props.value) : t(placeholderKey)

	return (
		<DatePicker {...props} valueText={valueText}>
			<View className="my-0.5 min-h-10 justify-center rounded-full bg-background px-4">
				<AppText variant="captionStrong" color={props.value ? "foreground" : "primary"}>
					{valueText}
				</AppText>
			</View>
		</DatePicker>
	)
}
