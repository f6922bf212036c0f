import { DefaultTheme, type Theme } from "@react-navigation/native"
import { useMemo } from "react"
import { useTheme } from "@/contexts/ThemeContext"
import { palettes } from "@/helpers/theme"

export function useNavigationTheme(): Theme {
	const { colorScheme } = useTheme()

	return useMemo(() => {
		const { primary, background, surface, foreground, border } = palettes[colorScheme]
		return {
			...DefaultTheme,
			dark: colorScheme === "dark",
			colors: {
				primary,
				background,
				border,
				card: surface,
				text: foreground,
				notification: primary,
			},
		}
	}, [colorScheme])
}
