import { noop } from "es-toolkit"
import { useEffect, useLayoutEffect } from "react"
import { useServices } from "@/contexts/ServicesContext"
import { useSession } from "@/contexts/SessionContext"
import { useTheme } from "@/contexts/ThemeContext"
import { getDirection } from "@/lib/languages"
import { loadProfileLanguage, readProfileLanguage } from "@/services/session/profileLanguage"
import { useProfile } from "./useProfile"

/** Keeps the app's theme, language and layout direction equal to the profile's. */
export function useAppliedPreferences(): void {
	const { theme, locale } = useProfile()
	const { setTheme } = useTheme()
	const { database, userId } = useSession()
	const { setLayoutDirection } = useServices()

	useLayoutEffect(() => {
		setTheme(theme)
		return () => setTheme("system")
	}, [theme, setTheme])

	// `locale` only triggers the effect, because it can be a change that is not committed yet.
	useEffect(() => {
		async function applyLanguage() {
			await loadProfileLanguage(database, userId)
			// Reads again, so that the writes that started during the load commit before a reload.
			const code = await readProfileLanguage(database, userId)
			if (code) await setLayoutDirection(getDirection(code))
		}
		// Signing out closes the database.
		applyLanguage().catch(noop)
	}, [locale, database, userId, setLayoutDirection])
}
