import { modelName, osName } from "expo-device"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useServices } from "@/contexts/ServicesContext"
import { useSessionManager } from "@/contexts/SessionContext"
import { createApiClient } from "@/services/api/client"
import { ApiError, getErrorMessage } from "@/services/api/errors"
import { unwrap } from "@/services/api/unwrap"
import { requestAuthorization } from "@/services/session/authorization"

interface SignIn {
	signIn: () => Promise<void>
	isSigningIn: boolean
	errorMessage: string | null
}

export function useSignIn(): SignIn {
	const { t, i18n } = useTranslation()
	const { apiUrl } = useServices()
	const manager = useSessionManager()
	const [isSigningIn, setIsSigningIn] = useState(false)
	const [errorMessage, setErrorMessage] = useState<string | null>(null)

	async function signIn(): Promise<void> {
		setIsSigningIn(true)
		setErrorMessage(null)
		try {
			const grant = await requestAuthorization(apiUrl)
			if (!grant) return

			const deviceName = modelName ?? osName ?? t("common.appName")
			const body = { ...grant, deviceName, locale: i18n.language }
			await manager.signIn(await unwrap(createApiClient(apiUrl).POST("/auth/session", { body })))
		} catch (error) {
			setErrorMessage(
				error instanceof ApiError ? getErrorMessage(error) : t("session.signInFailed"),
			)
		} finally {
			setIsSigningIn(false)
		}
	}

	return { signIn, isSigningIn, errorMessage }
}
