import { clsx } from "clsx"
import { View } from "react-native"
import { AppText } from "./AppText"

const MAX_COUNT = 99

interface CountBadgeProps {
	count: number
	className?: string
}

export function CountBadge({ count, className }: CountBadgeProps) {
	if (count <= 0) return null

	return (
		<View
			className={clsx(
				"min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5",
				className,
			)}
		>
			<AppText variant="smallStrong" color="on-primary" maxFontSizeMultiplier={1.3}>
				{count > MAX_COUNT ? `${MAX_COUNT}+` : count}
			</AppText>
		</View>
	)
}
