import Constants from "expo-constants"
import { ActivityAction, startActivityAsync } from "expo-intent-launcher"
import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { isKnownKind, NOTIFICATION_CATEGORIES } from "@/helpers/notifications"
import { i18n } from "@/lib/i18n"
import type {
	LocalNotification,
	NotificationChannel,
	NotificationPermission,
	NotificationScheduler,
} from "@/types/notifications"

const EXACT_ALARM_API_LEVEL = 31
const HEADS_UP_CHANNELS: NotificationChannel[] = ["reminders", "messages", "events"]

/** Renames a channel that exists, so that its name follows the app's language. */
async function createChannel(channel: NotificationChannel): Promise<void> {
	if (Platform.OS !== "android") return
	const { HIGH, DEFAULT } = Notifications.AndroidImportance
	await Notifications.setNotificationChannelAsync(channel, {
		name: i18n.t(`notifications.channels.${channel}`),
		importance: HEADS_UP_CHANNELS.includes(channel) ? HIGH : DEFAULT,
	})
}

// `status` is of no use here: Android 13 reports "denied" before the user has been asked.
function parsePermission({
	granted,
	canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
	if (granted) return "granted"
	return canAskAgain ? "requestable" : "denied"
}

async function submitNotification(
	{ id, channel, title, body, kind, targetId }: LocalNotification,
	trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
	await createChannel(channel)
	await Notifications.scheduleNotificationAsync({
		identifier: id,
		content: { title, body, sound: true, data: { kind, targetId } },
		trigger,
	})
}

function openExactAlarmSettings(): Promise<unknown> {
	return startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
		data: `package:${Constants.expoConfig?.android?.package}`,
	})
}

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
})

export const notificationScheduler: NotificationScheduler = {
	getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

	async requestPermission() {
		// Android 13 shows its prompt only for an app that has a channel.
		await Promise.all(["reminders" as const, ...NOTIFICATION_CATEGORIES].map(createChannel))
		return parsePermission(await Notifications.requestPermissionsAsync())
	},

	showNotification: (notification) =>
		submitNotification(notification, { channelId: notification.channel }),

	scheduleNotification: (notification, date) =>
		submitNotification(notification, {
			type: Notifications.SchedulableTriggerInputTypes.DATE,
			date,
			channelId: notification.channel,
		}),

	async listScheduledNotifications() {
		const requests = await Notifications.getAllScheduledNotificationsAsync()
		return requests.map(({ identifier, content }) => ({
			id: identifier,
			title: content.title ?? "",
			body: content.body ?? "",
		}))
	},

	cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

	async dismissNotifications(targetId) {
		for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
			if (request.content.data?.targetId === targetId) {
				await Notifications.dismissNotificationAsync(request.identifier)
			}
		}
	},

	async clearNotifications() {
		await Notifications.cancelAllScheduledNotificationsAsync()
		await Notifications.dismissAllNotificationsAsync()
		Notifications.clearLastNotificationResponse()
	},

	onTap(listener) {
		function handleResponse(response: Notifications.NotificationResponse) {
			// Otherwise the next subscriber would get the same tap.
			Notifications.clearLastNotificationResponse()
			const { kind, targetId } = response.notification.request.content.data ?? {}
			if ((kind === "reminder" || isKnownKind(kind)) && typeof targetId === "string") {
				listener({ kind, targetId })
			}
		}

		const initialResponse = Notifications.getLastNotificationResponse()
		if (initialResponse) handleResponse(initialResponse)
		const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
		return () => subscription.remove()
	},

	openExactAlarmSettings:
		Platform.OS === "android" && Platform.Version >= EXACT_ALARM_API_LEVEL
			? openExactAlarmSettings
			: null,
}
