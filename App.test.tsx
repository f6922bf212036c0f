import { act, render, screen } from "@testing-library/react-native"
import { Image } from "expo-image"
import { navigationRef } from "@/navigation/stack"
import { buildProfile } from "@/test/factories/people"
import { receiveLink } from "@/test/support/expoLinking"
import { buildErrorResponse, mockRoute } from "@/test/support/mockApi"
import { waitForConnection } from "@/test/support/render"
import { renderScreen } from "@/test/support/renderScreen"
import { TestDevice } from "@/test/support/session"
import { App } from "./App"

test("opens on sign-in without a stored session", async () => {
	render(<App services={new TestDevice().services} />)

	expect(await screen.findByRole("button", { name: /Logg inn/ })).toBeOnTheScreen()
})

test("clears the cached photos when it opens without a session", async () => {
	const clearDiskCache = jest.spyOn(Image, "clearDiskCache")

	render(<App services={new TestDevice().services} />)

	await screen.findByRole("button", { name: /Logg inn/ })
	expect(clearDiskCache).toHaveBeenCalled()
})

test("shows the five tabs to a signed-in user", async () => {
	await renderScreen("More")

	expect(screen.getAllByRole("tab")).toHaveLength(5)
	expect(screen.getByRole("tab", { name: "Mer" })).toBeSelected()
})

test("opens the link that started the app, but not again after a reload", async () => {
	const device = new TestDevice()
	const session = await device.signIn()
	receiveLink("ransel://notifications")
	const { unmount } = render(<App services={device.services} />)
	await waitForConnection(session)
	expect(navigationRef.getCurrentRoute()?.name).toBe("Notifications")
	unmount()

	render(<App services={device.services} />)

	expect(await screen.findByRole("tab", { name: "Hjem" })).toBeSelected()
})

test("withholds the tabs until the profile is complete", async () => {
	await renderScreen("ProfileSetup", { profile: buildProfile({ isProfileComplete: false }) })

	expect(screen.queryByRole("tab", { name: "Hjem" })).not.toBeOnTheScreen()
})

test("returns to sign-in after a 401", async () => {
	const { session } = await renderScreen("Home")
	mockRoute("get", "/sync", () => buildErrorResponse(401, "unauthorized"))

	await act(session.refresh)

	expect(await screen.findByRole("button", { name: /Logg inn/ })).toBeOnTheScreen()
})
