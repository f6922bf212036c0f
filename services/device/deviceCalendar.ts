// The current API opens the form only on a calendar object, which takes read access on Android.
import * as Calendar from "expo-calendar/legacy"
import { Platform } from "react-native"
import type { DeviceCalendar } from "@/types/deviceCalendar"

// The form needs no permission on Android, or from this iOS version.
const MIN_IOS_VERSION_WITHOUT_PERMISSION = 17

export const deviceCalendar: DeviceCalendar = {
	async openEntryForm(entry) {
		if (
			Platform.OS === "ios" &&
			parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITHOUT_PERMISSION
		) {
			await Calendar.requestCalendarPermissionsAsync()
		}
		await Calendar.createEventInCalendarAsync(entry)
	},
}
