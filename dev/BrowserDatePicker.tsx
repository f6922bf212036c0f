import type { ChangeEvent, CSSProperties } from "react"
import { View } from "react-native"
import type { DatePickerProps } from "@/components/ui/NativeDatePicker"
import { formatIsoDate } from "@/helpers/dates"
import { dayjs } from "@/lib/dayjs"

const INPUT_STYLE: CSSProperties = {
	position: "absolute",
	width: "100%",
	height: "100%",
	opacity: 0,
	cursor: "pointer",
}

/** Lays a transparent HTML input over its children. It takes "2027-01-16" or "11:00". */
export function BrowserDatePicker({
	label,
	mode,
	value,
	initialDate,
	minimumDate,
	maximumDate,
	onChange,
	children,
}: DatePickerProps) {
	const currentDate = value ?? initialDate
	const parts = { date: formatIsoDate(currentDate), time: dayjs(currentDate).format("HH:mm") }

	function handleChange(event: ChangeEvent<HTMLInputElement>) {
		if (event.target.value === "") return
		const nextParts = { ...parts, [mode]: event.target.value }
		onChange(new Date(`${nextParts.date}T${nextParts.time}`))
	}

	return (
		<View className="max-w-full">
			{children}
			<input
				type={mode}
				aria-label={label}
				value={value ? parts[mode] : ""}
				min={minimumDate && formatIsoDate(minimumDate)}
				max={maximumDate && formatIsoDate(maximumDate)}
				onClick={(event) => event.currentTarget.showPicker()}
				onChange={handleChange}
				style={INPUT_STYLE}
			/>
		</View>
	)
}
