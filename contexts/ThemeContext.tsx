import { NavigationBar } from "expo-navigation-bar"
import { StatusBar } from "expo-status-bar"
import { setBackgroundColorAsync } from "expo-system-ui"
import { colorScheme as nativeColorScheme } from "nativewind"
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from "react"
import { useColorScheme } from "react-native"
import { palettes, type Colors } from "@/helpers/theme"

type ColorScheme = keyof typeof palettes
type ThemePreference = ColorScheme | "system"

interface ThemeContextValue {
	theme: ThemePreference
	/** The scheme in effect, with "system" resolved. */
	colorScheme: ColorScheme
	setTheme: (theme: ThemePreference) => void
}

const ThemeContext = createContext<ThemeContextValue | null>(null)

interface ThemeProviderProps {
	children: ReactNode
}

export function ThemeProvider({ children }: ThemeProviderProps) {
	const [theme, setTheme] = useState<ThemePreference>("system")
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light"
	const colorScheme: ColorScheme = theme === "system" ? systemScheme : theme
	const value = useMemo(() => ({ theme, colorScheme, setTheme }), [theme, colorScheme])

	useEffect(() => {
		// Makes the keyboard, pickers and other system views follow the theme.
		nativeColorScheme.set(theme)
	}, [theme])

	useEffect(() => {
		void setBackgroundColorAsync(palettes[colorScheme].background)
	}, [colorScheme])

	return (
		<ThemeContext value={value}>
			<StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
			<NavigationBar style="auto" />
			{children}
		</ThemeContext>
	)
}

export function useTheme(): ThemeContextValue {
	const value = use(ThemeContext)
	if (!value) throw new Error("useTheme must be called inside ThemeProvider.")
	return value
}

/** Returns the current palette, for props that take a colour value instead of a class. */
export function useColors(): Colors {
	return palettes[useTheme().colorScheme]
}
