import { View } from "react-native"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { DividedList } from "@/components/ui/DividedList"

interface ChoiceSheetProps<Value> {
	visible: boolean
	title: string
	options: { value: Value; label: string }[]
	selectedValue: string
	onSelect: (value: Value) => void
	onClose: () => void
}

export function ChoiceSheet<Value extends string>({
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
					{options.map(({ value, label }) => (
						<ChoiceRow
							key={value}
							title={label}
							checked={value === selectedValue}
							onPress={() => handlePress(value)}
						/>
					))}
				</DividedList>
			</View>
		</BottomSheet>
	)
}
