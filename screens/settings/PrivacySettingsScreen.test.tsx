import { screen, userEvent, waitFor } from "@testing-library/react-native"
import nb from "@/locales/nb.json"
import { buildClass } from "@/test/factories/classes"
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

test("leaves a sibling in another class out of the preview", async () => {
	const schoolClass = buildClass({ label: "3A" })
	const siblingClass = buildClass({ label: "1B" })
	const child = buildOwnChild({ classIds: [schoolClass.id] })
	const sibling = buildOwnChild({
		firstName: "Jonas",
		birthDate: "2020-03-01",
		classIds: [siblingClass.id],
	})

	await renderScreen("PrivacySettings", { entities: [schoolClass, siblingClass, child, sibling] })

	expect(await screen.findByText("Foresatt til Emma i 3A")).toBeOnTheScreen()
})
