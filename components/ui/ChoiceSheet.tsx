import type { ReactNode } from "react"
import { View } from "react-native"
import { BottomSheet } from "./BottomSheet"
import { ChoiceRow } from "./ChoiceRow"
import { DividedList } from "./DividedList"

interface ChoiceOption<Value> {
	value: Value
	title: string
	subtitle?: string
	leading?: ReactNode
}

interface ChoiceSheetProps<Value> {
	visible: boolean
	title: string
	options: ChoiceOption<Value>[]
	selectedValue: string | null
	/** Called after `onClose`, unless the option was already selected. */
	onSelect: (value: Value) => void
	onClose: () => void
}

export function ChoiceSheet<Value extends string | null>({
	options,
	selectedValue,
	onSelect,
	...sheetProps
}: ChoiceSheetProps<Value>) {
	function handlePress(value: Value) {
		sheetProps.onClose()
		if (value !== selectedValue) onSelect(value)
	}

	return (
		<BottomSheet {...sheetProps}>
			<View role="radiogroup" aria-label={sheetProps.title}>
				<DividedList>
					{options.map(({ value, ...rowProps }) => (
						<ChoiceRow
							key={value}
							{...rowProps}
							checked={value === selectedValue}
							onPress={() => handlePress(value)}
						/>
					))}
				</DividedList>
			</View>
		</BottomSheet>
	)
}
