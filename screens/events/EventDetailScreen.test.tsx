import { fireEvent, screen } from "@testing-library/react-native"
import { buildFamily } from "@/test/factories/classes"
import {
	buildEvent,
	buildInvitee,
	buildOwnRsvp,
	buildRsvpCounts,
	buildTask,
} from "@/test/factories/events"
import { buildPerson } from "@/test/factories/people"
import { buildPhoto } from "@/test/factories/photos"
import { mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"
import type { EventEntity } from "@/types/api"

const family = buildFamily()

async function renderEvent(overrides: Partial<EventEntity>) {
	const event = buildEvent({
		ownRsvps: [buildOwnRsvp({ childId: family.child.id })],
		tasks: [buildTask()],
		...overrides,
	})
	await renderScreen("EventDetail", {
		params: { eventId: event.id },
		entities: [...family.entities, event],
	})
	await screen.findByText("Ta med ved")
}

test("a school event fetches its names, and shows the adult alone for another class", async () => {
	const responder = buildPerson({ firstName: "Line", lastName: "Foss" })
	mockRoute("get", "/events/{event_id}/invitees", () => ({
		invitees: [buildInvitee({ child: null, answer: "yes", responder })],
	}))
	await renderEvent({ invitees: null, counts: buildRsvpCounts({ yes: 1 }) })

	fireEvent.press(await screen.findByText("Line"))

	expect(screen.getByText("Line Foss")).toBeOnTheScreen()
})

test("other families' photos leave room for the user's own", async () => {
	const photos = Array.from({ length: 13 }, () => ({
		...buildPhoto(),
		isOwn: false,
		canRemove: false,
	}))

	await renderEvent({ engagement: { ...buildEvent().engagement, photos } })

	expect(screen.getByRole("button", { name: "Legg til bilde" })).toBeOnTheScreen()
})

test("a read-only event has no controls for answers, tasks or comments", async () => {
	await renderEvent({ isReadOnly: true, canTakeTasks: false })

	expect(screen.queryByRole("radio")).toBeNull()
	expect(screen.queryByText("Ta oppgave")).toBeNull()
	expect(screen.queryByPlaceholderText("Skriv en kommentar")).toBeNull()
})

test("a sibling-only guardian can answer, and is told why there are no comments", async () => {
	await renderEvent({
		isSiblingOnly: true,
		author: null,
		audience: null,
		counts: null,
		invitees: null,
	})

	expect(await screen.findByRole("radio", { name: "Ja, Emma kommer" })).toBeEnabled()
	expect(screen.getByText(/invitert som søsken/)).toBeOnTheScreen()
	expect(screen.queryByText("Kommentarer")).toBeNull()
})
