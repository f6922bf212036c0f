import { trimEnd } from "es-toolkit"
import { NativeDatePicker } from "@/components/ui/NativeDatePicker"
import { createServerPushGateway } from "@/services/notifications/serverPushGateway"
import type { AppServices } from "@/types/services"
import { deviceCalendar } from "./deviceCalendar"
import { fileSharing } from "./fileSharing"
import { setLayoutDirection } from "./layoutDirection"
import { notificationScheduler } from "./notificationScheduler"
import { photoTransfer } from "./photoTransfer"
import { secureStorage } from "./secureStorage"
import { sqlDriver } from "./sqlDriver"

export function createDeviceServices({
	apiUrl,
	loadBundledRegister,
}: Pick<AppServices, "apiUrl" | "loadBundledRegister">): AppServices {
	return {
		apiUrl: trimEnd(apiUrl, "/"),
		loadBundledRegister,
		secureStorage,
		sqlDriver,
		DatePicker: NativeDatePicker,
		setLayoutDirection,
		deviceCalendar,
		fileSharing,
		photoTransfer,
		notificationScheduler,
		createPushGateway: createServerPushGateway,
	}
}
