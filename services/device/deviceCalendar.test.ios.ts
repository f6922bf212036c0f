import * as Calendar from "expo-calendar/legacy"
import { Platform } from "react-native"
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
	const entry = {
		title: "Akedag",
		startDate: new Date("2027-01-16T10:00:00Z"),
		endDate: new Date("2027-01-16T13:00:00Z"),
		allDay: false,
		location: "",
		notes: "",
	}

	await deviceCalendar.openEntryForm(entry)

	expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount)
	expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(entry)
})
