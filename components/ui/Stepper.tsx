import { useTranslation } from "react-i18next"
import { View } from "react-native"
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

	return (
		<View className="flex-row items-center rounded-full bg-background">
			<IconButton
				icon="remove"
				label={t("common.decrease", { label })}
				disabled={value <= min}
				onPress={() => onChange(value - 1)}
			/>
			<AppText aria-live="polite" variant="bodyStrong" className="min-w-5 text-center">
				{value}
			</AppText>
			<IconButton
				icon="add"
				label={t("common.increase", { label })}
				disabled={value >= max}
				onPress={() => onChange(value + 1)}
			/>
		</View>
	)
}
