import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { buildFamily } from "@/test/factories/classes"
import { buildEvent, buildTask } from "@/test/factories/events"
import { buildAudience } from "@/test/factories/posts"
import { pressByRole } from "@/test/support/interactions"
import { buildErrorResponse, mockRoute, publishChanges } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"
import type { EventEntity } from "@/types/api"

async function submitWithServerError() {
	mockRoute("get", "/classes", () => ({ classes: [] }))
	mockRoute("post", "/audience-size", () => ({ familyCount: 24 }))
	const requests = mockRoute("post", "/events", () => buildErrorResponse(500, "internal_error"))
	await renderScreen("EventEditor", { entities: buildFamily().entities })
	fireEvent.changeText(await screen.findByLabelText("Tittel"), "Akedag")
	const submitButton = await screen.findByRole("button", { name: "Inviter 24 familier" })

	fireEvent.press(submitButton)
	await screen.findByText("Noe gikk galt hos oss. Prøv igjen om litt.")
	return { requests, submitButton }
}

test("a server error keeps the form, and the retry has the same clientId", async () => {
	const { requests, submitButton } = await submitWithServerError()

	fireEvent.press(submitButton)

	await waitFor(() => expect(requests).toHaveLength(2))
	expect(requests[1]?.body).toEqual({ ...requests[0]?.body, title: "Akedag" })
})

test("a retry applies later edits to the event that the first request stored", async () => {
	const { submitButton } = await submitWithServerError()
	const storedEvent = buildEvent({ title: "Akedag" })
	mockRoute("post", "/events", () => storedEvent)
	const updates = mockRoute("put", "/events/{event_id}", () => storedEvent)

	fireEvent.changeText(screen.getByLabelText("Tittel"), "Skidag")
	fireEvent.press(submitButton)

	await screen.findByText("Invitasjonen er sendt")
	expect(updates).toMatchObject([
		{ params: { event_id: storedEvent.id }, body: { title: "Skidag" } },
	])
})

/** Types the title "Skidag", receives `otherChanges` from another organizer, and presses Save. */
async function saveAfterOtherEdit(otherChanges: Partial<EventEntity>) {
	mockRoute("get", "/classes", () => ({ classes: [] }))
	mockRoute("post", "/audience-size", () => ({ familyCount: 24 }))
	const { schoolClass, entities } = buildFamily()
	const event = buildEvent({ canEdit: true, audience: buildAudience(schoolClass) })
	const updates = mockRoute("put", "/events/{event_id}", () => event)
	const { session } = await renderScreen("EventEditor", {
		params: { eventId: event.id },
		entities: [...entities, event],
	})
	fireEvent.changeText(await screen.findByLabelText("Tittel"), "Skidag")

	publishChanges([{ ...event, ...otherChanges, revision: 1 }])
	await act(session.refresh)
	await pressByRole("button", /^Lagre/)
	return updates
}

test("saving keeps what a co-organizer changed while the editor was open", async () => {
	const addedTask = buildTask()

	const updates = await saveAfterOtherEdit({ place: "Gymsalen", tasks: [addedTask] })

	await waitFor(() => expect(updates).toHaveLength(1))
	expect(updates[0]?.body).toMatchObject({
		title: "Skidag",
		place: "Gymsalen",
		tasks: [{ id: addedTask.id }],
		baseRevision: 1,
	})
})

test("saving asks before it replaces a field that a co-organizer also changed", async () => {
	const updates = await saveAfterOtherEdit({ title: "Skøytedag" })

	await screen.findByText("Noen andre har endret arrangementet")
	expect(updates).toEqual([])
})
