import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { buildFamily } from "@/test/factories/classes"
import { buildCouncil, buildMatter } from "@/test/factories/council"
import { pressByRole } from "@/test/support/interactions"
import { buildErrorResponse, mockRoute, publishChanges } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"
import type { CouncilMatterEntity } from "@/types/api"

async function renderEditor(matter?: CouncilMatterEntity) {
	const council = buildCouncil()
	const { session } = await renderScreen("CouncilMatterEditor", {
		params: { schoolId: council.schoolId, matterId: matter?.id },
		entities: [...buildFamily().entities, council, ...(matter ? [matter] : [])],
	})
	await screen.findByLabelText("Tittel")
	return session
}

async function submitTitle(title: string) {
	await act(async () => fireEvent.changeText(screen.getByLabelText("Tittel"), title))
	await pressByRole("button", "Send forslaget")
}

test("requires a title", async () => {
	await renderEditor()

	await submitTitle("  ")

	expect(await screen.findByText("Dette feltet må fylles ut")).toBeOnTheScreen()
})

test("saves changes made after a lost response to the same matter", async () => {
	await renderEditor()
	const storedMatter = buildMatter({ title: "Matpause" })
	const failedRequests = mockRoute("post", "/council-matters", () =>
		buildErrorResponse(504, "gateway_timeout"),
	)
	await submitTitle("Matpause")
	await waitFor(() => expect(failedRequests).toHaveLength(1))
	const repeatedRequests = mockRoute("post", "/council-matters", () => storedMatter)
	const updates = mockRoute("patch", "/council-matters/{matter_id}", () => storedMatter)

	await submitTitle("Lengre matpause")

	await screen.findByText("Forslaget er sendt.")
	expect(repeatedRequests[0]?.body.clientId).toBe(failedRequests[0]?.body.clientId)
	expect(updates).toMatchObject([
		{ params: { matter_id: storedMatter.id }, body: { title: "Lengre matpause" } },
	])
})

test("keeps the typed text and says why it cannot be saved once the board takes up the matter", async () => {
	const matter = buildMatter({ canEdit: true })
	const session = await renderEditor(matter)
	fireEvent.changeText(screen.getByLabelText("Tittel"), "Varm lunsj")

	publishChanges([{ ...matter, status: "active", canEdit: false }])
	await act(session.refresh)

	expect(await screen.findByText(/Styret har tatt tak i saken/)).toBeOnTheScreen()
	expect(screen.getByDisplayValue("Varm lunsj")).toBeOnTheScreen()
	expect(screen.queryByText("Lagre")).toBeNull()
})
