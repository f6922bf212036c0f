import { screen } from "@testing-library/react-native"
import { buildPerson } from "@/test/factories/people"
import { buildAnnouncement, buildEngagement, buildPoll } from "@/test/factories/posts"
import { mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"
import type { AnnouncementEntity } from "@/types/api"

function renderAnnouncement(overrides: Partial<AnnouncementEntity>) {
	const announcement = buildAnnouncement(overrides)
	mockRoute("post", "/announcements/read", () => new Response(null, { status: 204 }))
	return renderScreen("AnnouncementDetail", {
		params: { announcementId: announcement.id },
		entities: [announcement],
	})
}

test("a read-only announcement has a notice in place of its controls", async () => {
	await renderAnnouncement({ isReadOnly: true, poll: buildPoll({ Ute: 0, Inne: 0 }) })

	expect(await screen.findByText(/du kan bare lese det/)).toBeOnTheScreen()
	expect(screen.getByRole("radio", { name: "Ute, 0 stemmer" })).toBeDisabled()
	expect(screen.queryByLabelText("Skriv en kommentar")).toBeNull()
	expect(screen.queryByRole("button", { name: "Reager" })).toBeNull()
})

test("withheld photos are explained", async () => {
	await renderAnnouncement({ engagement: buildEngagement({ arePhotosWithheld: true }) })

	expect(await screen.findByText(/når klassen din er bekreftet/)).toBeOnTheScreen()
})

test("the voters of a school poll are fetched", async () => {
	mockRoute("get", "/announcements/{announcement_id}/voters", () => ({
		votersByOption: [[], [buildPerson({ firstName: "Per", lastName: "Olsen" })]],
	}))
	const poll = buildPoll({ Ute: 0, Inne: 1 })
	const options = poll.options.map((option) => ({ ...option, voters: null }))

	await renderAnnouncement({ poll: { ...poll, options } })

	expect(await screen.findByText("Per Olsen")).toBeOnTheScreen()
})
