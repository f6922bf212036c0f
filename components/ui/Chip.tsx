import { clsx } from "clsx"
import { Pressable, View, type AccessibilityProps } from "react-native"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"

interface ChipProps extends AccessibilityProps {
	label: string
	icon?: IconName
	selected?: boolean
	onPress: () => void
}

export function Chip({ label, icon, selected, onPress, ...accessibilityProps }: ChipProps) {
	const color = selected ? "surface" : "foreground"

	// The outer padding extends the 36-point pill to a 44-point touch target.
	return (
		<Pressable
			role="button"
			accessibilityState={{ selected }}
			onPress={() => onPress()}
			className="max-w-full py-1 active:opacity-70"
			{...accessibilityProps}
		>
			<View
				className={clsx(
					"min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-button px-3.5 py-1",
					selected ? "bg-foreground" : "bg-background",
				)}
			>
				{icon && <Icon name={icon} size={16} color={color} />}
				<AppText variant="captionStrong" color={color} className="shrink">
					{label}
				</AppText>
			</View>
		</Pressable>
	)
}
