import { act, renderHook } from "@testing-library/react-native"
import { openAuthSessionAsync } from "expo-web-browser"
import { ServicesContext } from "@/contexts/ServicesContext"
import { buildProfile } from "@/test/factories/people"
import { mockRoute } from "@/test/support/mockApi"
import { TestDevice } from "@/test/support/session"
import { useSignIn } from "./useSignIn"

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock("expo-linking", () => ({ createURL: (path: string) => `ransel://${path}` }))

async function signInWithRedirect(buildQuery: (state: string | null) => string) {
	jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => ({
		type: "success",
		url: `ransel://auth?${buildQuery(new URL(url).searchParams.get("state"))}`,
	}))
	const requests = mockRoute("post", "/auth/session", () => ({
		token: "token",
		profile: buildProfile(),
	}))
	const device = new TestDevice()
	const { result } = renderHook(useSignIn, {
		wrapper: ({ children }) => (
			<ServicesContext value={device.services}>{children}</ServicesContext>
		),
	})
	await act(() => result.current.signIn())
	return { device, requests, errorMessage: result.current.errorMessage }
}

test("exchanges the code and its verifier for a session", async () => {
	const { device, requests } = await signInWithRedirect((state) => `code=abc&state=${state}`)

	expect(requests).toMatchObject([
		{ body: { code: "abc", codeVerifier: expect.stringMatching(/^\w{43,128}$/) } },
	])
	expect(device.session.token).toBe("token")
})

test("shows an error when the provider denies access", async () => {
	const { errorMessage } = await signInWithRedirect((state) => `error=access_denied&state=${state}`)

	expect(errorMessage).toBe("Innloggingen ble ikke fullført. Prøv igjen.")
})

test("refuses a redirect with another state", async () => {
	const { requests, errorMessage } = await signInWithRedirect(() => "code=abc&state=other")

	expect(requests).toEqual([])
	expect(errorMessage).toBe("Innloggingen ble ikke fullført. Prøv igjen.")
})
