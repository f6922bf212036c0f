import { clsx } from "clsx"
import { memo } from "react"
import { View } from "react-native"
import type { Tone } from "@/helpers/theme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"

interface TagProps {
	label: string
	/** A tag without a tone is grey. */
	tone?: Tone
	icon?: IconName
	className?: string
}

export const Tag = memo(function Tag({ label, tone, icon, className }: TagProps) {
	const color = tone ?? "muted"

	return (
		<View
			className={clsx(
				"min-h-6 max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-0.5",
				tone ? `bg-${tone}-tint` : "bg-background",
				className,
			)}
		>
			{icon && <Icon name={icon} size={13} color={color} />}
			<AppText variant="smallStrong" color={color} className="shrink">
				{label}
			</AppText>
		</View>
	)
})
