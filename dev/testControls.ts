import { CommonActions } from "@react-navigation/native"
import { navigationRef } from "@/navigation/stack"
import { createApiClient } from "@/services/api/client"
import { unwrap } from "@/services/api/unwrap"
import { getSessionManager } from "@/services/session/sessionManager"
import type { AppServices } from "@/types/services"
import { listShownNotifications, tapNotification } from "./browserNotificationScheduler"

interface TestControls {
	signInWithToken: (token: string) => Promise<void>
	/** Whether the navigator is mounted and the first snapshot is stored. */
	isReady: () => boolean
	openScreen: (name: string, params?: object) => void
	listShownNotifications: typeof listShownNotifications
	tapNotification: typeof tapNotification
}

declare global {
	var testControls: TestControls | undefined
}

/** Lets Playwright, or a developer in the console, skip the steps that lead to a screen. */
export function exposeTestControls(services: AppServices): void {
	const manager = getSessionManager(services)

	globalThis.testControls = {
		async signInWithToken(token) {
			await manager.restoreSession()
			const profile = await unwrap(createApiClient(services.apiUrl, { token }).GET("/me"))
			await manager.signOut()
			await manager.signIn({ token, profile })
		},
		isReady: () =>
			navigationRef.isReady() && manager.session.getValue()?.sync.isFirstLoad.getValue() === false,
		openScreen: (name, params) => navigationRef.dispatch(CommonActions.navigate(name, params)),
		listShownNotifications,
		tapNotification,
	}
}
