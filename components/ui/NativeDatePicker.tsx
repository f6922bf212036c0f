import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Platform, Pressable, View } from "react-native"
import { useColors, useTheme } from "@/contexts/ThemeContext"
import { BottomSheet } from "./BottomSheet"
import { Button } from "./Button"

const MONDAY = 1

export interface DatePickerProps {
	label: string
	/** The part of `value` to change. The other part is kept. */
	mode: "date" | "time"
	value: Date | null
	/** The formatted value, for screen readers. */
	valueText: string
	/** The date that the picker opens on while `value` is null. */
	initialDate: Date
	minimumDate?: Date
	maximumDate?: Date
	onChange: (value: Date) => void
	/** The view that opens the picker when pressed. */
	children: ReactNode
}

export function NativeDatePicker({
	label,
	mode,
	value,
	valueText,
	initialDate,
	minimumDate,
	maximumDate,
	onChange,
	children,
}: DatePickerProps) {
	const { t, i18n } = useTranslation()
	const { colorScheme } = useTheme()
	const colors = useColors()
	// The selection in the iOS sheet, which is open while this is not null.
	const [draft, setDraft] = useState<Date | null>(null)

	function handleOpen() {
		if (Platform.OS === "ios") {
			setDraft(value ?? initialDate)
			return
		}
		DateTimePickerAndroid.open({
			mode,
			value: value ?? initialDate,
			minimumDate,
			maximumDate,
			is24Hour: true,
			firstDayOfWeek: MONDAY,
			onValueChange: (_event, date) => onChange(date),
		})
	}

	function handleDone(date: Date) {
		setDraft(null)
		onChange(date)
	}

	return (
		<>
			<Pressable
				role="button"
				aria-label={label}
				aria-valuetext={valueText}
				onPress={handleOpen}
				className="max-w-full active:opacity-60"
			>
				{children}
			</Pressable>
			{draft && (
				<BottomSheet visible title={label} onClose={() => setDraft(null)}>
					<View className="items-center pb-3">
						<DateTimePicker
							testID="date-picker"
							mode={mode}
							display={mode === "date" ? "inline" : "spinner"}
							value={draft}
							minimumDate={minimumDate}
							maximumDate={maximumDate}
							// The region gives a 24-hour clock and weeks from Monday.
							locale={`${i18n.language}_NO@calendar=gregorian;numbers=latn`}
							themeVariant={colorScheme}
							accentColor={colors.primary}
							onValueChange={(_event, date) => setDraft(date)}
						/>
					</View>
					<Button label={t("common.done")} onPress={() => handleDone(draft)} />
				</BottomSheet>
			)}
		</>
	)
}
