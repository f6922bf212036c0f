import { clsx } from "clsx"
import { Pressable } from "react-native"
import { AppText } from "@/components/ui/AppText"
import type { IconName } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import type { Tone } from "@/helpers/theme"

interface ContactActionProps {
	label: string
	icon: IconName
	tone: Tone
	disabled?: boolean
	onPress: () => void
}

export function ContactAction({ label, icon, tone, disabled, onPress }: ContactActionProps) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			disabled={disabled}
			onPress={() => onPress()}
			className={clsx("min-w-[25%] items-center gap-1 active:opacity-60", disabled && "opacity-40")}
		>
			<IconTile icon={icon} tone={tone} size={52} />
			<AppText variant="smallStrong">{label}</AppText>
		</Pressable>
	)
}
