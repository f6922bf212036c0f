import { useLayoutEffect } from "react"
import { useTheme } from "@/contexts/ThemeContext"
import { isLanguageCode, setLanguage } from "@/lib/i18n"
import { useProfile } from "./useProfile"

/** Keeps the app's theme and language equal to the profile's. */
export function useAppliedPreferences(): void {
	const { theme, locale } = useProfile()
	const { setTheme } = useTheme()

	useLayoutEffect(() => {
		setTheme(theme)
		return () => setTheme("system")
	}, [theme, setTheme])

	useLayoutEffect(() => {
		if (isLanguageCode(locale)) void setLanguage(locale)
	}, [locale])
}
