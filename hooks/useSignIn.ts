import { modelName, osName } from "expo-device"
import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"
import { useServices } from "@/contexts/ServicesContext"
import { useSessionManager } from "@/contexts/SessionContext"
import { createApiClient } from "@/services/api/client"
import { ApiError, getErrorMessage } from "@/services/api/errors"
import { unwrap } from "@/services/api/unwrap"
import { subscribeToLinks } from "@/services/device/links"
import { loadStoredLanguage, storeLanguage } from "@/services/device/storedLanguage"
import { authorizeSignIn, resumeSignIn } from "@/services/session/authorization"
import type { CodeExchange } from "@/types/api"

interface SignIn {
	signIn: () => Promise<void>
	isSigningIn: boolean
	errorMessage: string | null
}

export function useSignIn(): SignIn {
	const { t, i18n } = useTranslation()
	const services = useServices()
	const manager = useSessionManager()
	const [isSigningIn, setIsSigningIn] = useState(false)
	const [errorMessage, setErrorMessage] = useState<string | null>(null)

	async function openSession(grant: CodeExchange): Promise<void> {
		const selectedLanguage = await loadStoredLanguage(services.secureStorage, "unsavedLanguage")
		const deviceName = modelName ?? osName ?? t("common.appName")
		const body = { ...grant, deviceName, locale: i18n.language }
		const api = createApiClient(services.apiUrl)
		await manager.signIn(await unwrap(api.POST("/auth/session", { body })))
		if (!selectedLanguage) return

		// Otherwise an existing account's language would replace the one selected before sign-in.
		await manager.session
			.getValue()
			?.queue.enqueueWrite({ kind: "preferences", changes: { locale: selectedLanguage } })
		await storeLanguage(services.secureStorage, "unsavedLanguage", null)
	}

	async function completeSignIn(authorization: Promise<CodeExchange | null>): Promise<void> {
		setIsSigningIn(true)
		setErrorMessage(null)
		try {
			const grant = await authorization
			if (grant) await openSession(grant)
		} catch (error) {
			setErrorMessage(
				error instanceof ApiError ? getErrorMessage(error) : t("session.signInFailed"),
			)
		} finally {
			setIsSigningIn(false)
		}
	}

	const handleLink = useEffectEvent((url: string) => {
		// On Android, the redirect that `authorizeSignIn` is waiting for arrives here too.
		if (!isSigningIn) void completeSignIn(resumeSignIn(services, url))
	})
	useEffect(() => subscribeToLinks((url) => handleLink(url)), [])

	return { signIn: () => completeSignIn(authorizeSignIn(services)), isSigningIn, errorMessage }
}
