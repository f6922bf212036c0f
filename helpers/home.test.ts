import { range } from "es-toolkit"
import { buildClass } from "@/test/factories/classes"
import { buildEvent, buildOwnRsvp } from "@/test/factories/events"
import { buildAnnouncement, buildAudience } from "@/test/factories/posts"
import { selectHomeContent } from "./home"

test("selects the next five events", () => {
	const events = range(6).map(() => buildEvent())

	expect(selectHomeContent(events, []).events).toEqual(events.slice(0, 5))
})

test("selects the last five announcements, newest first", () => {
	const announcements = range(6).map((index) => buildAnnouncement({ text: String(index) }))

	const texts = selectHomeContent([], announcements).announcements.map(({ text }) => text)

	expect(texts).toEqual(["5", "4", "3", "2", "1"])
})

test("the child filter omits a twin's invitation to the same event", () => {
	const event = buildEvent({ ownRsvps: [buildOwnRsvp({ childId: "emma" }), buildOwnRsvp()] })

	const { invitations } = selectHomeContent([event], [], { childId: "emma", classes: [] })

	expect(invitations).toEqual([{ event, childId: "emma" }])
})

test("the child filter omits announcements to other classes", () => {
	const schoolClass = buildClass()
	const announcement = buildAnnouncement({ audience: buildAudience(schoolClass) })
	const filter = { childId: "emma", classes: [schoolClass] }

	const content = selectHomeContent([], [announcement, buildAnnouncement()], filter)

	expect(content.announcements).toEqual([announcement])
})

test("selects at most two pinned announcements, before the newer ones", () => {
	const announcements = range(5).map((index) =>
		buildAnnouncement({ text: String(index), isPinned: index < 3 }),
	)

	const texts = selectHomeContent([], announcements).announcements.map(({ text }) => text)

	expect(texts).toEqual(["2", "1", "4", "3"])
})
