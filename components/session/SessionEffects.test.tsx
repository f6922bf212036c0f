import { act, screen, waitFor } from "@testing-library/react-native"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { useTheme } from "@/contexts/ThemeContext"
import { i18n } from "@/lib/i18n"
import { buildErrorResponse, mockRoute, setApiReachable } from "@/test/support/mockApi"
import { renderHookSignedIn, renderSignedIn } from "@/test/support/render"

const PREFERENCES = { kind: "preferences", changes: { theme: "dark", locale: "en" } } as const

test("applies a change of theme and language while offline", async () => {
	mockRoute("patch", "/me", () => Response.error())
	const { result, session } = await renderHookSignedIn(useTheme)

	await act(() => session.queue.enqueueWrite(PREFERENCES))

	await waitFor(() => expect(result.current.colorScheme).toBe("dark"))
	expect(i18n.language).toBe("en")
})

test("shows why a queued write was rejected", async () => {
	mockRoute("patch", "/me", () => buildErrorResponse(403, "forbidden"))
	const { session } = await renderSignedIn(<SyncBanner />)

	await act(() => session.queue.enqueueWrite({ kind: "preferences", changes: { theme: "dark" } }))

	expect(await screen.findByText(i18n.t("errors.forbidden"))).toBeOnTheScreen()
})

test("shows the offline banner until the server answers again", async () => {
	const { session } = await renderSignedIn(<SyncBanner />)

	setApiReachable(false)
	await act(session.refresh)
	expect(screen.getByText(/Du er frakoblet/)).toBeOnTheScreen()

	setApiReachable(true)
	await waitFor(() => expect(screen.queryByText(/Du er frakoblet/)).not.toBeOnTheScreen())
})
