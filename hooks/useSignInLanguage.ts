import { useEffect, useState } from "react"
import { useServices } from "@/contexts/ServicesContext"
import { getDeviceLanguage, setLanguage } from "@/lib/i18n"
import { getDirection, type LanguageCode } from "@/lib/languages"
import { showErrorToast } from "@/services/api/errors"
import { loadStoredLanguage, storeLanguage } from "@/services/device/storedLanguage"
import type { AppServices } from "@/types/services"

async function applyLanguage(services: AppServices, code: LanguageCode): Promise<void> {
	await setLanguage(code)
	await services.setLayoutDirection(getDirection(code)).catch(showErrorToast)
}

interface SignInLanguage {
	/** False until the language last selected on this device, or else the device's, is applied. */
	isRestored: boolean
	selectLanguage: (code: LanguageCode) => Promise<void>
}

export function useSignInLanguage(): SignInLanguage {
	const services = useServices()
	const [isRestored, setIsRestored] = useState(false)

	useEffect(() => {
		async function restoreLanguage() {
			const code = await loadStoredLanguage(services.secureStorage, "language")
			await applyLanguage(services, code ?? getDeviceLanguage())
			setIsRestored(true)
		}
		void restoreLanguage()
	}, [services])

	async function selectLanguage(code: LanguageCode) {
		await storeLanguage(services.secureStorage, "unsavedLanguage", code).catch(showErrorToast)
		await applyLanguage(services, code)
	}

	return { isRestored, selectLanguage }
}
