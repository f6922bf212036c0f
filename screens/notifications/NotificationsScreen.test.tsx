import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { App } from "@/App"
import { navigationRef } from "@/navigation/stack"
import { buildEvent } from "@/test/factories/events"
import { buildNotification } from "@/test/factories/notifications"
import { tapNotification } from "@/test/support/expoNotifications"
import { mockRoute, setApiReachable } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"
import { TestDevice } from "@/test/support/session"

const event = buildEvent()
const invitation = buildNotification({ targetId: event.id })
const cancellation = buildNotification({
	kind: "eventCancellation",
	subject: "Dugnad",
	createdAt: "2026-08-18T08:00:00Z",
})
const entities = [event, invitation, cancellation]
const eventRoute = { name: "EventDetail", params: { eventId: event.id } }

let readIds: Set<string>

beforeEach(() => {
	readIds = new Set()
	mockRoute("post", "/notifications/read", ({ body }) => {
		for (const id of body.ids ?? []) readIds.add(id)
		return {
			notifications: [invitation, cancellation].map((notification) => ({
				...notification,
				isRead: readIds.has(notification.id),
			})),
		}
	})
})

test("shows an empty state", async () => {
	await renderScreen("Notifications")

	expect(await screen.findByText("Ingen varsler ennå")).toBeOnTheScreen()
})

test("opens the target of a row", async () => {
	await renderScreen("Notifications", { entities })

	fireEvent.press(await screen.findByRole("button", { name: /Ulest, Kari Hansen inviterer/ }))

	await waitFor(() => expect([...readIds]).toEqual([invitation.id]))
	expect(navigationRef.getCurrentRoute()).toMatchObject(eventRoute)
})

test("marks all as read offline, and sends that on reconnect", async () => {
	const { session } = await renderScreen("Notifications", { entities })
	setApiReachable(false)

	fireEvent.press(await screen.findByText("Merk alle som lest"))
	expect(await screen.findByText("Alt er lest")).toBeOnTheScreen()
	setApiReachable(true)
	await act(session.refresh)

	await waitFor(() => expect([...readIds]).toEqual([cancellation.id, invitation.id]))
})

test("opening an item from elsewhere marks its notifications as read", async () => {
	await renderScreen("EventDetail", { params: eventRoute.params, entities })

	await waitFor(() => expect([...readIds]).toEqual([invitation.id]))
})

test("a tap that starts the app opens its target on top of the tabs", async () => {
	const device = new TestDevice()
	await device.signIn({ entities })
	await device.restartApp()
	tapNotification({ kind: "reminder", targetId: event.id })

	render(<App services={device.services} />)

	await waitFor(() => expect([...readIds]).toEqual([invitation.id]))
	expect(navigationRef.getRootState()?.routes).toMatchObject([{ name: "Tabs" }, eventRoute])
})
