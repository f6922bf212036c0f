import { Pressable } from "react-native"
import { AppText } from "@/components/ui/AppText"
import type { IconName } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import type { Tone } from "@/helpers/theme"

interface ShortcutProps {
	label: string
	icon: IconName
	tone: Tone
	onPress: () => void
}

export function Shortcut({ label, icon, tone, onPress }: ShortcutProps) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={onPress}
			className="min-w-14 shrink grow items-center gap-1.5 active:opacity-60"
		>
			<IconTile icon={icon} tone={tone} size={50} />
			<AppText variant="smallStrong" className="text-center">
				{label}
			</AppText>
		</Pressable>
	)
}
