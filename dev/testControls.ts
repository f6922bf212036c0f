import { CommonActions, StackActions } from "@react-navigation/native"
import { navigationRef } from "@/navigation/stack"
import { createApiClient } from "@/services/api/client"
import { unwrap } from "@/services/api/unwrap"
import { getNextWrite, insertWrite } from "@/services/database/pendingWrites"
import { getSessionManager } from "@/services/session/sessionManager"
import type { ScheduledNotification } from "@/types/notifications"
import type { AppServices } from "@/types/services"
import type { Write } from "@/types/writes"
import {
	browserNotificationScheduler,
	listShownNotifications,
	tapNotification,
} from "./browserNotificationScheduler"

interface TestControls {
	signInWithToken: (token: string) => Promise<void>
	/** Whether the navigator is mounted and the first snapshot is stored. */
	isReady: () => boolean
	/** Stores `writes` in the queue, as if the user had made each while offline. */
	storeWrites: (writes: Write[]) => Promise<void>
	/** Resolves once the database writes that have started are committed. */
	waitForDatabase: () => Promise<void>
	hasQueuedWrites: () => Promise<boolean>
	/** Resolves once a sync that starts after this call has ended. */
	waitForSync: () => Promise<void>
	openScreen: (name: string, params?: object) => void
	goBack: () => void
	/** Closes every screen above the first. */
	closeScreens: () => void
	listScheduledNotifications: () => Promise<ScheduledNotification[]>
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
		async storeWrites(writes) {
			await manager.session.getValue()?.database.write(async (transaction) => {
				for (const write of writes) await insertWrite(transaction, write)
			})
		},
		waitForDatabase: async () => manager.session.getValue()?.database.read(async () => {}),
		hasQueuedWrites: async () => !!(await manager.session.getValue()?.database.read(getNextWrite)),
		waitForSync: async () => manager.session.getValue()?.sync.syncNow(),
		openScreen: (name, params) => navigationRef.dispatch(CommonActions.navigate(name, params)),
		goBack: () => navigationRef.goBack(),
		closeScreens: () => navigationRef.dispatch(StackActions.popToTop()),
		listScheduledNotifications: browserNotificationScheduler.listScheduledNotifications,
		listShownNotifications,
		tapNotification,
	}
}
