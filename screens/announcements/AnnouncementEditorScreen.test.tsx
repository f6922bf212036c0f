import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { getValue } from "@/services/database/values"
import { buildClassSummary, buildFamily } from "@/test/factories/classes"
import { buildAnnouncement } from "@/test/factories/posts"
import { pressByRole } from "@/test/support/interactions"
import { mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

const { entities, schoolClass } = buildFamily()
const otherClass = buildClassSummary({ grade: 5, name: "B", label: "5B" })

async function renderEditor() {
	mockRoute("get", "/classes", () => ({ classes: [{ ...otherClass, requiresApproval: true }] }))
	mockRoute("post", "/audience-size", () => ({ familyCount: 24 }))
	const requests = mockRoute("post", "/announcements", () => buildAnnouncement())
	const { session } = await renderScreen("AnnouncementEditor", { entities })
	fireEvent.changeText(await screen.findByLabelText("Tekst"), "Hvor?")
	const readDraft = () =>
		session.database.read((reader) => getValue(reader, "drafts", "announcement:new"))
	return { requests, readDraft }
}

test("poll options are stored in the draft as they are typed", async () => {
	const { readDraft } = await renderEditor()

	await pressByRole("button", "Legg til avstemning")
	fireEvent.changeText(screen.getByLabelText("Alternativ 1"), "Ute")
	fireEvent.changeText(screen.getByLabelText("Alternativ 2"), "Inne")

	await waitFor(async () =>
		expect(await readDraft()).toMatchObject({
			values: { pollOptions: [{ text: "Ute" }, { text: "Inne" }] },
		}),
	)
})

test("a class of another grade can be added to the default audience", async () => {
	const { requests } = await renderEditor()

	await pressByRole("button", "Flere")
	await pressByRole("button", "5B")
	await pressByRole("button", "Publiser til 24 familier")

	expect(await screen.findByText("Oppslaget er publisert")).toBeOnTheScreen()
	expect(requests).toMatchObject([
		{ body: { audience: { classIds: [schoolClass.id, otherClass.id] } } },
	])
})

test("removing a poll with typed options asks first", async () => {
	await renderEditor()
	await pressByRole("button", "Legg til avstemning")
	fireEvent.changeText(screen.getByLabelText("Alternativ 1"), "Ute")

	await pressByRole("button", "Fjern")
	await pressByRole("button", "Avbryt")

	expect(await screen.findByDisplayValue("Ute")).toBeOnTheScreen()
})
