import { clsx } from "clsx"
import { Pressable, View, type ViewProps } from "react-native"
import { shadows } from "@/helpers/theme"

const CARD_CLASSES = "rounded-card border border-border bg-surface p-4"

interface CardProps extends Omit<ViewProps, "style"> {
	/** Makes the card one button for screen readers, so it must not contain other controls. */
	onPress?: () => void
}

export function Card({ onPress, className, ...viewProps }: CardProps) {
	if (!onPress) {
		return <View className={clsx(CARD_CLASSES, className)} style={shadows.card} {...viewProps} />
	}

	return (
		<Pressable
			role="button"
			onPress={() => onPress()}
			className={clsx(CARD_CLASSES, "active:opacity-70", className)}
			style={shadows.card}
			{...viewProps}
		/>
	)
}
