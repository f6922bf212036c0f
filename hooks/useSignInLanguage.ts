import { useEffect, useState } from "react"
import { useServices } from "@/contexts/ServicesContext"
import { useSessionManager } from "@/contexts/SessionContext"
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
	/** To call after sign-in. Otherwise an existing account's language would replace the selection. */
	saveSelection: () => Promise<void>
}

export function useSignInLanguage(): SignInLanguage {
	const services = useServices()
	const manager = useSessionManager()
	const [isRestored, setIsRestored] = useState(false)
	const [unsavedLanguage, setUnsavedLanguage] = useState<LanguageCode | null>(null)

	useEffect(() => {
		async function restoreLanguage() {
			const code = await loadStoredLanguage(services.secureStorage, "language")
			await applyLanguage(services, code ?? getDeviceLanguage())
			setUnsavedLanguage(await loadStoredLanguage(services.secureStorage, "unsavedLanguage"))
			setIsRestored(true)
		}
		void restoreLanguage()
	}, [services])

	async function selectLanguage(code: LanguageCode) {
		setUnsavedLanguage(code)
		await storeLanguage(services.secureStorage, "unsavedLanguage", code).catch(showErrorToast)
		await applyLanguage(services, code)
	}

	async function saveSelection() {
		const session = manager.session.getValue()
		if (!session || !unsavedLanguage) return
		await session.queue.enqueueWrite({ kind: "preferences", changes: { locale: unsavedLanguage } })
		await storeLanguage(services.secureStorage, "unsavedLanguage", null)
	}

	return { isRestored, selectLanguage, saveSelection }
}
