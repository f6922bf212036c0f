import type { DeviceCalendar } from "@/types/deviceCalendar"

/** Shows the entry as JSON in a browser dialog instead of the system's form. */
export const browserCalendar: DeviceCalendar = {
	openEntryForm: async (entry) => alert(JSON.stringify(entry, null, 2)),
}
