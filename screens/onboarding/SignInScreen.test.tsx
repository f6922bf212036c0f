import { render, screen } from "@testing-library/react-native"
import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser"
import { App } from "@/App"
import { pressByRole } from "@/test/support/interactions"
import { buildErrorResponse, mockRoute, setApiReachable } from "@/test/support/mockApi"
import { TestDevice } from "@/test/support/session"

jest.mock("expo-web-browser", () => ({
	...jest.requireActual("expo-web-browser"),
	openAuthSessionAsync: jest.fn(),
}))

const SIGN_IN_LABEL = "Logg inn med BankID eller Vipps"

beforeEach(async () => {
	jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => ({
		type: "success",
		url: `ransel://auth?code=abc&state=${new URL(url).searchParams.get("state")}`,
	}))
	render(<App services={new TestDevice().services} />)
	await screen.findByRole("button", { name: SIGN_IN_LABEL })
})

test.each([
	[403, "account_suspended", /Kontoen din er sperret/],
	[422, "invalid_sign_in_code", /Innloggingen er utløpt/],
])("explains status %i %s and offers a retry", async (status, code, expectedMessage) => {
	mockRoute("post", "/auth/session", () => buildErrorResponse(status, code))

	await pressByRole("button", SIGN_IN_LABEL)

	expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
	expect(screen.getByRole("button", { name: "Prøv igjen" })).toBeEnabled()
})

test("shows no error when the user closes the browser", async () => {
	jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL })

	await pressByRole("button", SIGN_IN_LABEL)

	expect(await screen.findByRole("button", { name: SIGN_IN_LABEL, busy: false })).toBeEnabled()
})

test("shows the terms without a connection, and the operator after a retry", async () => {
	mockRoute("get", "/operator", () => ({ name: "Ransel AS", email: "post@example.no" }))
	setApiReachable(false)

	await pressByRole("button", "Vilkår")
	expect(await screen.findByText(/Fikk ikke kontakt/)).toBeOnTheScreen()
	expect(screen.getByText("Hvem Ransel er for")).toBeOnTheScreen()

	setApiReachable(true)
	await pressByRole("button", "Prøv igjen")
	expect(await screen.findByText("Ransel AS")).toBeOnTheScreen()
})
