import { useEffect, useState } from "react"
import { useServices } from "@/contexts/ServicesContext"
import { setLanguage } from "@/lib/i18n"
import { loadStoredLanguage } from "@/services/device/storedLanguage"

/** Applies the language that was last chosen on this device. Returns false until that is done. */
export function useRestoredLanguage(): boolean {
	const { secureStorage } = useServices()
	const [isRestored, setIsRestored] = useState(false)

	useEffect(() => {
		void loadStoredLanguage(secureStorage)
			.then((code) => code && setLanguage(code))
			.finally(() => setIsRestored(true))
	}, [secureStorage])

	return isRestored
}
