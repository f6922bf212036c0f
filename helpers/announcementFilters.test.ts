import { buildClassSummary } from "@/test/factories/classes"
import { buildAnnouncement, buildAudience } from "@/test/factories/posts"
import { listAnnouncementFilters } from "./announcementFilters"

const schoolClass = buildClassSummary()
const emptyAudience = { ...buildAudience(), classIds: [], classes: [] }

test("each filter matches its own announcements", () => {
	const announcements = [
		buildAnnouncement({ text: "class", audience: buildAudience(schoolClass) }),
		buildAnnouncement({ text: "grade", audience: { ...emptyAudience, grades: [3] } }),
		buildAnnouncement({ text: "school", audience: { ...emptyAudience, isWholeSchool: true } }),
		buildAnnouncement({ text: "past", isReadOnly: true }),
	]

	const filters = listAnnouncementFilters(announcements, [schoolClass])

	expect(
		filters.map(({ label, matches }) => [
			label,
			announcements.filter(matches).map(({ text }) => text),
		]),
	).toEqual([
		["3A", ["class", "grade"]],
		["Hele skolen", ["school"]],
		["Tidligere klasser", ["past"]],
	])
})

test("classes with the same label are told apart by school", () => {
	const classes = [
		schoolClass,
		buildClassSummary({ schoolId: "987654321", schoolName: "Åsen skole" }),
	]
	const announcements = classes.map((summary) =>
		buildAnnouncement({ audience: buildAudience(summary) }),
	)

	expect(listAnnouncementFilters(announcements, classes).map(({ label }) => label)).toEqual([
		"3A · Eksempel skole",
		"3A · Åsen skole",
	])
})
