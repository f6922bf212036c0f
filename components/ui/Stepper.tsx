import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { announceMessage } from "@/lib/screenReader"
import { AppText } from "./AppText"
import { IconButton } from "./IconButton"

interface StepperProps {
	/** Names the counted quantity for screen readers. */
	label: string
	value: number
	min: number
	max: number
	onChange: (value: number) => void
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
	const { t } = useTranslation()

	function handleChange(nextValue: number) {
		onChange(nextValue)
		announceMessage(String(nextValue))
	}

	return (
		<View className="flex-row items-center rounded-full bg-background">
			<IconButton
				icon="remove"
				label={t("common.decrease", { label })}
				disabled={value <= min}
				onPress={() => handleChange(value - 1)}
			/>
			<AppText variant="bodyStrong" className="min-w-5 text-center">
				{value}
			</AppText>
			<IconButton
				icon="add"
				label={t("common.increase", { label })}
				disabled={value >= max}
				onPress={() => handleChange(value + 1)}
			/>
		</View>
	)
}
