import Ionicons from "@expo/vector-icons/Ionicons"
import { memo } from "react"
import { useLanguage } from "@/contexts/LanguageContext"
import { useColors } from "@/contexts/ThemeContext"
import type { ColorName } from "@/helpers/theme"
import { getDirection } from "@/lib/languages"

export type IconName = keyof typeof Ionicons.glyphMap

const DIRECTIONAL_NAME_PATTERN =
	/-(back|forward|undo|redo)\b|^(enter|exit|log-in|log-out|open|send|list|megaphone)\b/
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] }

interface IconProps {
	name: IconName
	size?: number
	color?: ColorName
}

export const Icon = memo(function Icon({ name, size = 20, color = "foreground" }: IconProps) {
	const colors = useColors()
	const isMirrored = getDirection(useLanguage()) === "rtl" && DIRECTIONAL_NAME_PATTERN.test(name)

	return (
		<Ionicons
			aria-hidden
			name={name}
			size={size}
			color={colors[color]}
			style={isMirrored && MIRRORED_STYLE}
		/>
	)
})
