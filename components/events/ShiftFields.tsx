import { useController, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { DateTimeField } from "@/components/ui/DateTimeField"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { buildDefaultShift, getMovedEnd, type EventFormValues } from "@/helpers/eventForm"
import type { Shift } from "@/types/api"

interface ShiftFieldsProps {
	form: UseFormReturn<EventFormValues>
	taskIndex: number
}

export function ShiftFields({
	form: { control, getValues, trigger },
	taskIndex,
}: ShiftFieldsProps) {
	const { t } = useTranslation()
	const { field, fieldState } = useController({ control, name: `tasks.${taskIndex}.shift` })
	const shift = field.value

	function handleChange(value: Shift | null) {
		field.onChange(value)
		void trigger(field.name)
	}

	return (
		<View className="-my-2">
			<SwitchRow
				title={t("events.editor.shift")}
				value={!!shift}
				onChange={(isShift) =>
					handleChange(isShift ? buildDefaultShift(getValues(), taskIndex) : null)
				}
			/>
			{shift && (
				<>
					<DateTimeField
						label={t("events.editor.shiftStart")}
						value={new Date(shift.start)}
						onChange={(date) =>
							handleChange({ start: date.toISOString(), end: getMovedEnd(shift, date) })
						}
					/>
					<DateTimeField
						label={t("events.editor.shiftEnd")}
						value={new Date(shift.end)}
						error={fieldState.error?.message}
						onChange={(date) => handleChange({ ...shift, end: date.toISOString() })}
					/>
				</>
			)}
		</View>
	)
}
