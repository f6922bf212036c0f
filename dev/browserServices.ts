import type { AppServices } from "@/types/services"
import { browserCalendar } from "./browserCalendar"
import { BrowserDatePicker } from "./BrowserDatePicker"
import { browserFileSharing } from "./browserFileSharing"
import { setBrowserLayoutDirection } from "./browserLayoutDirection"
import { browserNotificationScheduler } from "./browserNotificationScheduler"
import { browserPhotoTransfer } from "./browserPhotoTransfer"
import { browserSqlDriver } from "./browserSqlDriver"

/** Replaces the device services that have no browser implementation. */
export const browserServices: Partial<AppServices> = {
	secureStorage: {
		getItem: async (key) => localStorage.getItem(key),
		setItem: async (key, value) => localStorage.setItem(key, value),
		deleteItem: async (key) => localStorage.removeItem(key),
	},
	sqlDriver: browserSqlDriver,
	DatePicker: BrowserDatePicker,
	setLayoutDirection: setBrowserLayoutDirection,
	deviceCalendar: browserCalendar,
	fileSharing: browserFileSharing,
	photoTransfer: browserPhotoTransfer,
	notificationScheduler: browserNotificationScheduler,
}
