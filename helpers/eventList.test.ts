import { i18n, setLanguage } from "@/lib/i18n"
import { buildEvent, buildOwnRsvp, buildTask } from "@/test/factories/events"
import { filterEvents, groupEventsByDate } from "./eventList"

const buildEventOn = (date: string) => buildEvent({ start: `${date}T11:00:00+01:00` })

beforeEach(async () => {
	await setLanguage("nb")
	// A Tuesday.
	jest.useFakeTimers({ now: new Date("2027-01-05T12:00:00+01:00") })
})

afterEach(() => jest.useRealTimers())

test.each([
	["2026-12-20", "Desember 2026"],
	["2027-01-02", "Januar"],
	["2027-01-05", "I dag"],
	["2027-01-06", "I morgen"],
	["2027-01-10", "Denne uken"],
	["2027-01-11", "Neste uke"],
	["2027-01-17", "Neste uke"],
	["2027-01-18", "Senere i januar"],
	["2027-02-05", "Februar"],
])("an event on %s is grouped under %s", (date, groupTitle) => {
	expect(groupEventsByDate(i18n.t, [buildEventOn(date)])).toMatchObject([{ groupTitle }])
})

test("only the first event of a group has its title", () => {
	const entries = groupEventsByDate(
		i18n.t,
		["2027-02-05", "2027-02-06", "2027-03-01"].map(buildEventOn),
	)

	expect(entries.map((entry) => entry.groupTitle)).toEqual(["Februar", null, "Mars"])
})

test("an event in progress is upcoming", () => {
	const event = buildEventOn("2027-01-05")

	expect(filterEvents([buildEventOn("2027-01-04"), event], "upcoming")).toEqual([event])
})

test("past events are listed newest first", () => {
	const events = ["2027-01-01", "2027-01-02", "2027-01-09"].map(buildEventOn)

	expect(filterEvents(events, "past")).toEqual([events[1], events[0]])
})

test("a future event of a class that the family has left is listed as past", () => {
	const event = buildEvent({ isReadOnly: true })

	expect(filterEvents([event], "past")).toEqual([event])
})

test("a missing answer counts for an invited child, but not for a sibling", () => {
	const answeredRsvp = buildOwnRsvp({ answer: "yes" })
	const twinEvent = buildEvent({ ownRsvps: [answeredRsvp, buildOwnRsvp()] })
	const siblingEvent = buildEvent({ ownRsvps: [answeredRsvp, buildOwnRsvp({ isSibling: true })] })

	expect(filterEvents([twinEvent, siblingEvent], "unanswered")).toEqual([twinEvent])
})

test("the task filter keeps the events in which the user has a task", () => {
	const event = buildEvent({ tasks: [buildTask({ isTakenByMe: true })] })

	expect(filterEvents([event, buildEvent({ tasks: [buildTask()] })], "tasks")).toEqual([event])
})
