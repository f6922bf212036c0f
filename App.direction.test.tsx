import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { i18n } from "@/lib/i18n"
import { listPendingWrites } from "@/services/database/pendingWrites"
import { mockRoute } from "@/test/support/mockApi"
import { TestDevice } from "@/test/support/session"
import { App } from "./App"

async function startOfflineInArabic() {
	const setLayoutDirection = jest.fn(async () => {})
	const device = new TestDevice({ setLayoutDirection })
	await device.signIn()
	mockRoute("patch", "/me", () => Response.error())
	await device.session.queue.enqueueWrite({ kind: "preferences", changes: { locale: "ar" } })
	await device.restartApp()
	render(<App services={device.services} />)
	await waitFor(() => expect(setLayoutDirection).toHaveBeenCalledWith("rtl"))
	return { session: device.session, setLayoutDirection }
}

test("keeps a queued language and its direction after the reload", async () => {
	const { session, setLayoutDirection } = await startOfflineInArabic()

	expect(await act(() => session.database.read(listPendingWrites))).toHaveLength(1)
	expect(i18n.language).toBe("ar")
	expect(setLayoutDirection).not.toHaveBeenCalledWith("ltr")
})

test("returns to left-to-right when Bokmål is selected", async () => {
	const { session, setLayoutDirection } = await startOfflineInArabic()

	await act(() => session.queue.enqueueWrite({ kind: "preferences", changes: { locale: "nb" } }))

	await waitFor(() => expect(setLayoutDirection).toHaveBeenLastCalledWith("ltr"))
})

test("applies the direction of a language selected before sign-in", async () => {
	const { services } = new TestDevice()
	render(<App services={services} />)

	fireEvent.press(await screen.findByText("Norsk bokmål"))
	fireEvent.press(await screen.findByText("فارسی"))

	await waitFor(() => expect(services.setLayoutDirection).toHaveBeenLastCalledWith("rtl"))
})
