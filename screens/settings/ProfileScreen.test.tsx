import { fireEvent, screen, userEvent } from "@testing-library/react-native"
import nb from "@/locales/nb.json"
import { buildProfile } from "@/test/factories/people"
import { mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

test("sends a confirmation link to a new e-mail address", async () => {
	mockRoute("patch", "/me", ({ body }) => buildProfile({ email: body.email }))
	const requests = mockRoute("post", "/me/email-confirmation", () => {})
	await renderScreen("Profile")

	fireEvent.changeText(screen.getByLabelText(nb.profile.email), "ingrid@blåbær.no")
	await userEvent.press(screen.getByRole("button", { name: nb.common.save }))

	expect(await screen.findByText(nb.profile.confirmationSent)).toBeOnTheScreen()
	expect(requests).toHaveLength(1)
})

test("does not mark an edited phone number as verified", async () => {
	await renderScreen("Profile")
	expect(screen.getByText(nb.profile.verified)).toBeOnTheScreen()

	await userEvent.paste(screen.getByLabelText(nb.profile.phone), "48000000")

	expect(screen.queryByText(nb.profile.verified)).not.toBeOnTheScreen()
})

test("asks before discarding changes", async () => {
	await renderScreen("Profile")

	await userEvent.paste(screen.getByLabelText(nb.profile.address), "Solveien 1")
	await userEvent.press(screen.getByRole("button", { name: nb.common.close }))

	expect(await screen.findByText(nb.unsavedChanges.title)).toBeOnTheScreen()
})
