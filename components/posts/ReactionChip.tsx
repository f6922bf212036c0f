import { clsx } from "clsx"
import { Pressable, View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import type { ReactionCount } from "@/types/api"

interface ReactionChipProps {
	reaction: ReactionCount
	selected: boolean
	disabled: boolean
	onPress: () => void
}

export function ReactionChip({ reaction, selected, disabled, onPress }: ReactionChipProps) {
	return (
		<Pressable
			role="button"
			accessibilityState={{ selected }}
			disabled={disabled}
			onPress={onPress}
			className="py-1 active:opacity-70"
		>
			<View
				className={clsx(
					"min-h-9 justify-center rounded-button border px-3",
					selected ? "border-primary bg-primary-tint" : "border-background bg-background",
				)}
			>
				<AppText variant="captionStrong" color={selected ? "primary" : "foreground"}>
					{`${reaction.emoji} ${reaction.count}`}
				</AppText>
			</View>
		</Pressable>
	)
}
