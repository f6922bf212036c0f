import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { openSettings } from "expo-linking"
import { AppState } from "react-native"
import { DateTimeField } from "@/components/ui/DateTimeField"
import { dayjs } from "@/lib/dayjs"
import { notificationScheduler } from "@/services/device/notificationScheduler"
import { buildEvent } from "@/test/factories/events"
import {
	expoNotifications,
	revokePermission,
	scheduledRequests,
} from "@/test/support/expoNotifications"
import { renderSignedIn } from "@/test/support/render"
import type { AppServices } from "@/types/services"
import { ReminderRow } from "./ReminderRow"

const start = dayjs().add(2, "hour").startOf("minute")
const event = buildEvent({ start: start.toISOString() })

async function openSheet(services?: Partial<AppServices>) {
	await renderSignedIn(<ReminderRow event={event} />, { entities: [event], services })
	fireEvent.press(await screen.findByText("Legg til"))
}

function chooseOption(name: RegExp) {
	fireEvent.press(screen.getByRole("radio", { name }))
}

function submitCustomTime(date: Date) {
	chooseOption(/Velg tidspunkt/)
	fireEvent(screen.UNSAFE_getByType(DateTimeField), "change", date)
	fireEvent.press(screen.getByText("Lagre"))
}

async function expectTrigger(date: Date) {
	await waitFor(() =>
		expect(scheduledRequests.get(`reminder:${event.id}`)?.trigger).toEqual({
			type: "date",
			date,
			channelId: "reminders",
		}),
	)
}

test("schedules a notification 1 hour before the start", async () => {
	await openSheet()

	chooseOption(/1 time før/)

	await expectTrigger(start.subtract(1, "hour").toDate())
	expect(await screen.findByText("Påminnelse 1 time før")).toBeOnTheScreen()
})

test("disables an offset that has passed", async () => {
	await openSheet()

	expect(screen.getByRole("radio", { name: /1 dag før/ })).toBeDisabled()
})

test("schedules a custom time", async () => {
	const date = start.subtract(40, "minute").toDate()
	await openSheet()

	submitCustomTime(date)

	await expectTrigger(date)
})

test.each([
	[-3, "Velg et tidspunkt frem i tid"],
	[3, "Velg et tidspunkt før arrangementet er slutt"],
])("rejects a custom time %i hours from the start", async (hourCount, expectedError) => {
	await openSheet()

	submitCustomTime(start.add(hourCount, "hour").toDate())

	expect(screen.getByText(expectedError)).toBeOnTheScreen()
})

test("cancels a removed reminder", async () => {
	await openSheet()
	chooseOption(/15 minutter før/)
	await expectTrigger(start.subtract(15, "minute").toDate())

	fireEvent.press(await screen.findByText("Endre"))
	chooseOption(/Ingen påminnelse/)

	await waitFor(() => expect(scheduledRequests.size).toBe(0))
})

test("asks for permission only when a reminder is chosen", async () => {
	revokePermission({ canAskAgain: true })
	await openSheet()
	expect(expoNotifications.requestPermissionsAsync).not.toHaveBeenCalled()

	chooseOption(/1 time før/)

	await expectTrigger(start.subtract(1, "hour").toDate())
})

test("warns and links to the settings when notifications are denied", async () => {
	revokePermission({ canAskAgain: false })
	await openSheet()

	chooseOption(/1 time før/)
	fireEvent.press(await screen.findByText("Åpne innstillinger"))

	expect(screen.getByText(/Du får ikke påminnelsen/)).toBeOnTheScreen()
	expect(openSettings).toHaveBeenCalled()
})

test("reschedules on return from the exact-alarm setting", async () => {
	const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear()
	const openExactAlarmSettings = jest.fn(async () => {
		for (const [, listener] of addAppStateListener.mock.calls) listener("active")
	})
	await openSheet({ notificationScheduler: { ...notificationScheduler, openExactAlarmSettings } })
	chooseOption(/1 time før/)
	await expectTrigger(start.subtract(1, "hour").toDate())
	const link = await screen.findByText("Tillat alarmer og påminnelser")

	await act(async () => fireEvent.press(link))

	await waitFor(() => expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2))
})
