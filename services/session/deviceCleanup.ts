import { Image } from "expo-image"
import type { AppServices } from "@/types/services"

/** Each step removes something of the user's that is kept outside their database. */
const CLEANUP_STEPS: ((services: AppServices) => Promise<unknown>)[] = [
	() => Image.clearMemoryCache(),
	() => Image.clearDiskCache(),
	({ photoTransfer }) => photoTransfer.deleteTemporaryFiles(),
	({ fileSharing }) => fileSharing.deleteTemporaryFiles(),
	({ notificationScheduler }) => notificationScheduler.clearNotifications(),
]

/** Runs whenever a session ends. A step that fails does not stop the others. */
export async function clearDeviceData(services: AppServices): Promise<void> {
	await Promise.allSettled(CLEANUP_STEPS.map(async (runStep) => runStep(services)))
}
