import type { NotificationRequestInput } from "expo-notifications"

type Request = NotificationRequestInput & { identifier: string }
type Response = { notification: { request: Request } }

export const scheduledRequests = new Map<string, Request>()
export const shownRequests = new Map<string, Request>()

const responseListeners = new Set<(response: Response) => void>()
let lastResponse: Response | null = null
let permission = { granted: true, canAskAgain: true }

/** Replaces expo-notifications, and keeps the state that the operating system would. */
export const expoNotifications = {
	AndroidImportance: { DEFAULT: 5, HIGH: 6 },
	SchedulableTriggerInputTypes: { DATE: "date" },
	setNotificationHandler: jest.fn(),
	setNotificationChannelAsync: jest.fn<Promise<null>, [string]>(async () => null),
	getPermissionsAsync: async () => permission,
	requestPermissionsAsync: jest.fn(async () => {
		if (permission.canAskAgain) permission = { granted: true, canAskAgain: true }
		return permission
	}),
	scheduleNotificationAsync: jest.fn(async (request: Request) => {
		const requests =
			request.trigger && "date" in request.trigger ? scheduledRequests : shownRequests
		requests.set(request.identifier, request)
		return request.identifier
	}),
	getAllScheduledNotificationsAsync: async () => [...scheduledRequests.values()],
	cancelScheduledNotificationAsync: async (id: string) => void scheduledRequests.delete(id),
	cancelAllScheduledNotificationsAsync: async () => scheduledRequests.clear(),
	getPresentedNotificationsAsync: async () =>
		[...shownRequests.values()].map((request) => ({ request })),
	dismissNotificationAsync: async (id: string) => void shownRequests.delete(id),
	dismissAllNotificationsAsync: async () => shownRequests.clear(),
	getLastNotificationResponse: () => lastResponse,
	clearLastNotificationResponse() {
		lastResponse = null
	},
	addNotificationResponseReceivedListener(listener: (response: Response) => void) {
		responseListeners.add(listener)
		return { remove: () => responseListeners.delete(listener) }
	},
}

/** With `canAskAgain`, the user grants the next request. */
export function revokePermission({ canAskAgain }: { canAskAgain: boolean }) {
	permission = { granted: false, canAskAgain }
}

export function tapNotification(data: Record<string, unknown>) {
	const response = {
		notification: { request: { identifier: "tapped", content: { data }, trigger: null } },
	}
	lastResponse = response
	for (const listener of responseListeners) listener(response)
}

export function resetNotifications() {
	scheduledRequests.clear()
	shownRequests.clear()
	lastResponse = null
	permission = { granted: true, canAskAgain: true }
	expoNotifications.setNotificationChannelAsync.mockClear()
	expoNotifications.requestPermissionsAsync.mockClear()
	expoNotifications.scheduleNotificationAsync.mockClear()
}

export function listShownTexts() {
	return [...shownRequests.values()].map(({ content }) => `${content.title}: ${content.body}`)
}
