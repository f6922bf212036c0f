import { screen, userEvent, waitFor } from "@testing-library/react-native"
import nb from "@/locales/nb.json"
import { buildOwnChild, buildProfile } from "@/test/factories/people"
import { mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

const selectHidden = () => userEvent.press(screen.getByRole("radio", { name: /Skjult/ }))

test("previews the selected share level", async () => {
	await renderScreen("PrivacySettings")
	expect(screen.getByText(/^91.*67$/)).toBeOnTheScreen()

	await selectHidden()

	expect(screen.queryByText(/^91.*67$/)).not.toBeOnTheScreen()
})

test("saves the selected share level", async () => {
	const requests = mockRoute("patch", "/me", () => buildProfile({ shareLevel: "hidden" }))
	await renderScreen("PrivacySettings")
	await selectHidden()

	await userEvent.press(screen.getByRole("button", { name: nb.common.save }))

	await waitFor(() => expect(screen.queryByText(nb.common.save)).not.toBeOnTheScreen())
	expect(requests.map(({ body }) => body)).toEqual([{ shareLevel: "hidden" }])
})

test("says that a family with only hidden children is unlisted", async () => {
	await renderScreen("PrivacySettings", { entities: [buildOwnChild({ hidden: true })] })

	expect(await screen.findByText(nb.privacy.familyHidden)).toBeOnTheScreen()
})
