import { registerTaskAsync } from "expo-background-task"
import { unwrap } from "@/services/api/unwrap"
import type { Session } from "@/services/session/session"
import type { PushGateway } from "@/types/notifications"

export const BACKGROUND_TASK_NAME = "background-sync"
const BACKGROUND_INTERVAL_MINUTES = 15

/** Receives over the socket, and registers the background task that covers a closed app. */
export function createServerPushGateway({ api, socket }: Session): PushGateway {
	return {
		async register(deviceId) {
			const { token } = await unwrap(api.PUT("/push/device", { body: { deviceId } }))
			await registerTaskAsync(BACKGROUND_TASK_NAME, {
				minimumInterval: BACKGROUND_INTERVAL_MINUTES,
			})
			return token
		},
		onReceive: (callback) =>
			socket.frames.subscribe((frame) => {
				if (frame.type === "notification.new") callback(frame.notification)
			}),
	}
}
