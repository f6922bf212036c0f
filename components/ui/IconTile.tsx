import { clsx } from "clsx"
import { memo } from "react"
import { View } from "react-native"
import type { Tone } from "@/helpers/theme"
import { Icon, type IconName } from "./Icon"

interface IconTileProps {
	icon: IconName
	tone?: Tone
	size?: number
	round?: boolean
}

export const IconTile = memo(function IconTile({
	icon,
	tone = "primary",
	size = 44,
	round = false,
}: IconTileProps) {
	return (
		<View
			className={clsx(
				"items-center justify-center",
				`bg-${tone}-tint`,
				round ? "rounded-full" : "rounded-field",
			)}
			style={{ width: size, height: size }}
		>
			<Icon name={icon} size={size / 2} color={tone} />
		</View>
	)
})
