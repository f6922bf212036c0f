import { Pressable, View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import type { ButtonAction } from "@/components/ui/Button"
import { Icon, type IconName } from "@/components/ui/Icon"

interface EventInfoRowProps {
	icon: IconName
	text: string
	/** Makes the whole row a button. */
	action?: Omit<ButtonAction, "icon">
}

export function EventInfoRow({ icon, text, action }: EventInfoRowProps) {
	const row = (
		<View className="min-h-11 flex-row items-center gap-3 py-1">
			<Icon name={icon} color="muted" />
			<AppText variant="caption" className="flex-1">
				{text}
			</AppText>
			{action && (
				<AppText variant="captionStrong" color="primary">
					{action.label}
				</AppText>
			)}
		</View>
	)
	if (!action) return row

	return (
		<Pressable role="button" onPress={() => action.onPress()} className="active:opacity-60">
			{row}
		</Pressable>
	)
}
