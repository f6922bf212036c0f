import { screen, userEvent } from "@testing-library/react-native"
import appConfig from "@/app.json"
import nb from "@/locales/nb.json"
import { mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

async function enterText(text: string) {
	await renderScreen("More")
	await userEvent.press(screen.getByRole("button", { name: nb.feedback.title }))
	await userEvent.paste(screen.getByLabelText(nb.feedback.label), text)
}

test("sends the text with the app version", async () => {
	const requests = mockRoute("post", "/feedback", () => {})
	await enterText("Større skrift")

	await userEvent.press(screen.getByRole("button", { name: nb.feedback.send }))

	expect(await screen.findByText(nb.feedback.sent)).toBeOnTheScreen()
	expect(requests).toMatchObject([
		{ body: { text: "Større skrift", appVersion: appConfig.expo.version } },
	])
})

test("refuses blank text", async () => {
	await enterText("  ")

	await userEvent.press(screen.getByRole("button", { name: nb.feedback.send }))

	expect(screen.getByText(nb.validation.required)).toBeOnTheScreen()
})

test("keeps unsent text as a draft", async () => {
	await enterText("Større skrift")

	await userEvent.press(screen.getByRole("button", { name: nb.common.close }))
	await userEvent.press(screen.getByRole("button", { name: nb.feedback.title }))

	expect(await screen.findByDisplayValue("Større skrift")).toBeOnTheScreen()
})
