import { act, waitFor } from "@testing-library/react-native"
import { i18n } from "@/lib/i18n"
import { buildProfile } from "@/test/factories/people"
import { buildErrorResponse, mockRoute } from "@/test/support/mockApi"
import { renderHookSignedIn } from "@/test/support/render"
import { useMutation } from "./useMutation"
import { useProfile } from "./useProfile"

function useRename() {
	const mutation = useMutation(
		(api, firstName: string) => api.PATCH("/me", { body: { firstName } }),
		{ onError: () => {} },
	)
	return { ...mutation, profile: useProfile() }
}

test("stores the entity in the response", async () => {
	mockRoute("patch", "/me", () => buildProfile({ firstName: "Inga" }))
	const { result } = await renderHookSignedIn(useRename)

	await act(() => result.current.mutate("Inga"))

	await waitFor(() => expect(result.current.profile.firstName).toBe("Inga"))
})

test("ignores a second call while the first is running", async () => {
	const requests = mockRoute("patch", "/me", () => buildProfile())
	const { result } = await renderHookSignedIn(useRename)

	await act(() => Promise.all([result.current.mutate("Inga"), result.current.mutate("Inga")]))

	expect(requests).toHaveLength(1)
})

test.each([
	["forbidden", buildErrorResponse(403, "forbidden")],
	["unknown", buildErrorResponse(422, "code_from_a_newer_server")],
	["service_unavailable", new Response("<html>", { status: 502 })],
	["network", Response.error()],
] as const)("translates a failure to errors.%s", async (code, response) => {
	mockRoute("patch", "/me", () => response)
	const { result } = await renderHookSignedIn(useRename)

	await act(() => result.current.mutate("Inga"))

	expect(result.current.errorMessage).toBe(i18n.t(`errors.${code}`))
})
