import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native"
import { navigationRef } from "@/navigation/stack"
import { buildProfile } from "@/test/factories/people"
import { buildErrorResponse, mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

const PHONE = "Mobilnummer"
const EMAIL = "E-post (valgfritt)"

async function submitForm(values: Record<string, string>) {
	for (const [label, text] of Object.entries(values)) {
		fireEvent.changeText(screen.getByLabelText(label), text)
	}
	await userEvent.press(screen.getByRole("button", { name: "Lagre og fortsett" }))
}

beforeEach(async () => {
	mockRoute("get", "/schools", () => ({ schools: [] }))
	const profile = buildProfile({ isProfileComplete: false, phone: null, isPhoneVerified: false })
	await renderScreen("ProfileSetup", { profile })
})

test("saves normalized values with the selected share level", async () => {
	const requests = mockRoute("patch", "/me", () => buildProfile())
	await userEvent.press(screen.getByRole("radio", { name: /Skjult/ }))

	await submitForm({ Fornavn: " Ingrid Marie ", [PHONE]: "0047 912 34 567", [EMAIL]: " " })

	await waitFor(() => expect(screen.queryByText("Om deg")).not.toBeOnTheScreen())
	expect(requests.map(({ body }) => body)).toEqual([
		{
			firstName: "Ingrid Marie",
			lastName: "Solheim",
			phone: "+4791234567",
			email: null,
			address: null,
			shareLevel: "hidden",
		},
	])
})

test("continues to Add child on top of the tabs", async () => {
	mockRoute("patch", "/me", () => buildProfile())

	await submitForm({ [PHONE]: "91234567" })

	await waitFor(() =>
		expect(navigationRef.getRootState()?.routes).toMatchObject([
			{ name: "Tabs" },
			{ name: "AddChild", params: { isOnboarding: true } },
		]),
	)
})

test.each([
	[{}, /må fylles ut/],
	[{ [PHONE]: "9123456" }, /8 siffer/],
	[{ [PHONE]: "91234567", [EMAIL]: "ingrid@" }, /gyldig e-postadresse/],
])("refuses %j with the reason", async (values, expectedMessage) => {
	const requests = mockRoute("patch", "/me", () => buildProfile())

	await submitForm(values)

	expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
	expect(requests).toEqual([])
})

test("shows the server's rejection at the field, and keeps the text", async () => {
	mockRoute("patch", "/me", () => buildErrorResponse(422, "invalid_input", { email: "Invalid." }))

	await submitForm({ [PHONE]: "91234567", [EMAIL]: "ingrid@example..no" })

	expect(await screen.findByText(/gyldig e-postadresse/)).toBeOnTheScreen()
	expect(screen.getByLabelText(EMAIL)).toHaveDisplayValue("ingrid@example..no")
})
