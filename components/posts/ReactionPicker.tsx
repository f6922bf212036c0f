import { clsx } from "clsx"
import { Pressable, View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { REACTION_EMOJIS } from "@/helpers/reactions"
import type { ReactionEmoji } from "@/types/api"

interface ReactionPickerProps {
	selectedEmoji: ReactionEmoji | null
	onSelect: (emoji: ReactionEmoji) => void
}

export function ReactionPicker({ selectedEmoji, onSelect }: ReactionPickerProps) {
	return (
		<View className="flex-row py-2">
			{REACTION_EMOJIS.map((emoji) => (
				<Pressable
					key={emoji}
					role="button"
					accessibilityState={{ selected: emoji === selectedEmoji }}
					onPress={() => onSelect(emoji)}
					className={clsx(
						"h-14 flex-1 items-center justify-center rounded-field active:opacity-60",
						emoji === selectedEmoji ? "bg-primary-tint" : "bg-surface",
					)}
				>
					<AppText variant="largeTitle">{emoji}</AppText>
				</Pressable>
			))}
		</View>
	)
}
