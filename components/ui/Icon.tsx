import Ionicons from "@expo/vector-icons/Ionicons"
import { useColors } from "@/contexts/ThemeContext"
import type { ColorName } from "@/helpers/theme"

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
	name: IconName
	size?: number
	color?: ColorName
}

export function Icon({ name, size = 20, color = "foreground" }: IconProps) {
	const colors = useColors()

	return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
}
