import { clsx } from "clsx"
import { Pressable } from "react-native"
import { shadows, type Tone } from "@/helpers/theme"
import { AppText } from "./AppText"
import type { IconName } from "./Icon"
import { IconTile } from "./IconTile"

interface TileButtonProps {
	label: string
	icon: IconName
	tone: Tone
	/** "card" gives the button a card of its own. */
	variant?: "plain" | "card"
	disabled?: boolean
	className?: string
	onPress: () => void
}

/** An icon tile above a label. */
export function TileButton({
	label,
	icon,
	tone,
	variant = "plain",
	disabled,
	className,
	onPress,
}: TileButtonProps) {
	const isCard = variant === "card"

	return (
		<Pressable
			role="button"
			aria-label={label}
			disabled={disabled}
			onPress={() => onPress()}
			className={clsx(
				"max-w-full items-center gap-1.5 active:opacity-60",
				isCard && "rounded-card border border-border bg-surface px-1 py-3.5",
				disabled && "opacity-40",
				className,
			)}
			style={isCard && shadows.card}
		>
			<IconTile icon={icon} tone={tone} size={50} />
			<AppText variant={isCard ? "captionStrong" : "smallStrong"} className="text-center">
				{label}
			</AppText>
		</Pressable>
	)
}
