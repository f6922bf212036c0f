import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useServices } from "@/contexts/ServicesContext"
import { AppText } from "./AppText"
import type { DatePickerProps } from "./NativeDatePicker"

const PLACEHOLDER_KEYS = { date: "dates.selectDate", time: "dates.selectTime" } as const

interface DatePillProps extends Omit<DatePickerProps, "valueText" | "children"> {
	formatValue: (value: Date) => string
}

export function DatePill({ formatValue, ...props }: DatePillProps) {
	const { t } = useTranslation()
	const { DatePicker } = useServices()
	const valueText = props.value ? formatValue(props.value) : t(PLACEHOLDER_KEYS[props.mode])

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
