import { act, renderHook, waitFor } from "@testing-library/react-native"
import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser"
import { ServicesContext } from "@/contexts/ServicesContext"
import { buildProfile } from "@/test/factories/people"
import { receiveLink } from "@/test/support/expoLinking"
import { mockRoute } from "@/test/support/mockApi"
import { TestDevice } from "@/test/support/session"
import { useSignIn } from "./useSignIn"

jest.mock("expo-web-browser", () => ({
	...jest.requireActual("expo-web-browser"),
	openAuthSessionAsync: jest.fn(),
}))

const FAILURE_MESSAGE = "Innloggingen ble ikke fullført. Prøv igjen."
const EXPECTED_BODY = { code: "abc", codeVerifier: expect.stringMatching(/^\w{43,128}$/) }

let device: TestDevice
let requests: unknown[]

function renderSignIn() {
	return renderHook(useSignIn, {
		wrapper: ({ children }) => (
			<ServicesContext value={device.services}>{children}</ServicesContext>
		),
	})
}

function getRequestedState() {
	const [url] = jest.mocked(openAuthSessionAsync).mock.lastCall!
	return new URL(url).searchParams.get("state")
}

async function signInWithRedirect(buildQuery: (state: string | null) => string) {
	jest.mocked(openAuthSessionAsync).mockImplementation(async () => ({
		type: "success",
		url: `ransel://auth?${buildQuery(getRequestedState())}`,
	}))
	const { result } = renderSignIn()
	await act(() => result.current.signIn())
	return result.current
}

async function leaveLoginOpen() {
	jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.DISMISS })
	const view = renderSignIn()
	await act(() => view.result.current.signIn())
	return view
}

async function restartDuringLogin() {
	const { unmount } = await leaveLoginOpen()
	unmount()
	await device.restartApp()
}

beforeEach(() => {
	device = new TestDevice()
	requests = mockRoute("post", "/auth/session", () => ({ token: "token", profile: buildProfile() }))
})

test("exchanges the code and its verifier for a session", async () => {
	await signInWithRedirect((state) => `code=abc&state=${state}`)

	expect(requests).toMatchObject([{ body: EXPECTED_BODY }])
	expect(device.session.token).toBe("token")
})

test("exchanges the code once when the redirect also arrives as a link", async () => {
	jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
		const url = `ransel://auth?code=abc&state=${getRequestedState()}`
		receiveLink(url)
		return { type: "success", url }
	})
	const { result } = renderSignIn()

	act(() => void result.current.signIn())

	await waitFor(() => expect(result.current.isSigningIn).toBe(false))
	expect(requests).toHaveLength(1)
})

test("shows an error when the provider denies access", async () => {
	const { errorMessage } = await signInWithRedirect((state) => `error=access_denied&state=${state}`)

	expect(errorMessage).toBe(FAILURE_MESSAGE)
})

test("refuses a redirect with another state", async () => {
	const { errorMessage } = await signInWithRedirect(() => "code=abc&state=other")

	expect(requests).toEqual([])
	expect(errorMessage).toBe(FAILURE_MESSAGE)
})

test("completes a sign-in whose redirect starts the app again", async () => {
	await restartDuringLogin()
	receiveLink(`ransel://auth?code=abc&state=${getRequestedState()}`)

	const { result } = renderSignIn()

	await waitFor(() => expect(result.current.isSigningIn).toBe(false))
	expect(requests).toMatchObject([{ body: EXPECTED_BODY }])
	expect([...device.secureItems.keys()]).not.toContain("pendingSignIn")
})

test("ignores a link with another state after a restart", async () => {
	await restartDuringLogin()
	receiveLink("ransel://auth?code=abc&state=other")

	const { result } = renderSignIn()

	await waitFor(() => expect(result.current.isSigningIn).toBe(false))
	expect(requests).toEqual([])
})

test("completes a sign-in whose redirect comes after the user has returned to the app", async () => {
	const { result } = await leaveLoginOpen()

	act(() => receiveLink(`ransel://auth?code=abc&state=${getRequestedState()}`))

	await waitFor(() => expect(result.current.isSigningIn).toBe(false))
	expect(device.session.token).toBe("token")
})
