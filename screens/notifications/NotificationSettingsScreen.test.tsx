import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { buildProfile } from "@/test/factories/people"
import { revokePermission } from "@/test/support/expoNotifications"
import { mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

test("a toggle changes its own preference and keeps the others", async () => {
	const profile = buildProfile({ notifPrefs: { messages: false, council: true } })
	const notifPrefs = { messages: false, council: false }
	const requests = mockRoute("patch", "/me", () => ({ ...profile, notifPrefs }))
	await renderScreen("NotificationSettings", { profile })

	fireEvent.press(await screen.findByRole("switch", { name: /FAU/ }))

	await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ notifPrefs }]))
	expect(screen.getByRole("switch", { name: /FAU/ })).not.toBeChecked()
})

test("e-mail needs a verified address", async () => {
	const profile = buildProfile({ email: "ingrid@example.com", isEmailVerified: false })
	await renderScreen("NotificationSettings", { profile })

	expect(await screen.findByText(/Bekreft ingrid@example.com først/)).toBeOnTheScreen()
	expect(screen.getByRole("switch", { name: /Daglig oppsummering/ })).toBeDisabled()
})

test("granting permission removes the warning", async () => {
	revokePermission({ canAskAgain: true })
	await renderScreen("NotificationSettings")

	fireEvent.press(await screen.findByText("Slå på varsler"))

	await waitFor(() => expect(screen.queryByText("Slå på varsler")).not.toBeOnTheScreen())
})
