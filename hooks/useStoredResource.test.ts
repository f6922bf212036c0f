import { act, waitFor } from "@testing-library/react-native"
import { buildProfile } from "@/test/factories/people"
import { buildSyncPage, mockRoute, setApiReachable } from "@/test/support/mockApi"
import { renderHookSignedIn } from "@/test/support/render"
import { useStoredResource } from "./useStoredResource"

async function renderLoadedResource() {
	mockRoute("get", "/me", () => buildProfile({ firstName: "Ingrid" }))
	const view = await renderHookSignedIn(() => useStoredResource("me", (api) => api.GET("/me")))
	await waitFor(() => expect(view.result.current.data?.firstName).toBe("Ingrid"))
	return view
}

test("keeps the stored copy when fetching fails", async () => {
	const { result } = await renderLoadedResource()

	setApiReachable(false)
	act(() => result.current.retry())

	await waitFor(() => expect(result.current.errorMessage).not.toBeNull())
	expect(result.current.data?.firstName).toBe("Ingrid")
})

test("fetches again after a reset", async () => {
	const { result, session } = await renderLoadedResource()
	mockRoute("get", "/me", () => buildProfile({ firstName: "Inga" }))
	mockRoute("get", "/sync", () => buildSyncPage({ isReset: true }))

	await act(session.refresh)

	await waitFor(() => expect(result.current.data?.firstName).toBe("Inga"))
})
