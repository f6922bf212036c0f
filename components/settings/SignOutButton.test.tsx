import { act, screen, userEvent } from "@testing-library/react-native"
import nb from "@/locales/nb.json"
import { buildErrorResponse, mockRoute } from "@/test/support/mockApi"
import { renderSignedIn } from "@/test/support/render"
import { SignOutButton } from "./SignOutButton"

test("warns about queued writes, and stays signed in on cancel", async () => {
	mockRoute("patch", "/me", () => buildErrorResponse(503, "service_unavailable"))
	const { device, session } = await renderSignedIn(<SignOutButton />)
	await act(() => session.queue.enqueueWrite({ kind: "preferences", changes: { theme: "dark" } }))

	await userEvent.press(screen.getByRole("button", { name: nb.session.signOut }))
	expect(screen.getByText(/1 melding eller endring er ikke sendt/)).toBeOnTheScreen()

	await userEvent.press(screen.getByRole("button", { name: nb.common.cancel }))
	expect(device.session).toBe(session)
})
