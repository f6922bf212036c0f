import * as Calendar from "expo-calendar/legacy"
import { Platform } from "react-native"
import { toCalendarEntry } from "@/helpers/calendarEntry"
import { buildEvent } from "@/test/factories/events"
import { deviceCalendar } from "./deviceCalendar"

jest.mock("expo-calendar/legacy", () => ({
	requestCalendarPermissionsAsync: jest.fn(),
	createEventInCalendarAsync: jest.fn(),
}))

afterEach(() => jest.clearAllMocks())

test.each([
	["16.7", 1],
	["17.0", 0],
])("iOS %s opens the form after %i permission requests", async (version, expectedCount) => {
	jest.spyOn(Platform, "Version", "get").mockReturnValue(version)
	const entry = toCalendarEntry(buildEvent())

	await deviceCalendar.openEntryForm(entry)

	expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount)
	expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(entry)
})
