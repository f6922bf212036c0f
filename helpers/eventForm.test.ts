import { i18n, setLanguage } from "@/lib/i18n"
import { buildEvent, buildTask } from "@/test/factories/events"
import { buildAudience } from "@/test/factories/posts"
import { toAudienceSelection } from "./audience"
import {
	buildDefaultShift,
	buildDuplicateValues,
	buildEventSchema,
	buildNewEventValues,
	getMovedEnd,
	toEventFormValues,
	toEventUpdate,
} from "./eventForm"

const audience = toAudienceSelection(buildAudience())
const values = { ...buildNewEventValues(audience), title: "Akedag" }

beforeEach(() => setLanguage("nb"))
afterEach(() => jest.useRealTimers())

test("a new event needs only a title", () => {
	expect(buildEventSchema(i18n.t).parse(values)).toEqual(values)
})

test.each([
	["title", { title: "  " }, "Dette feltet må fylles ut"],
	["end", { end: values.start }, "Slutt må være etter start."],
	[
		"rsvpDeadline",
		{ rsvpDeadline: "2099-01-01" },
		"Svarfristen kan ikke være etter at arrangementet starter",
	],
	[
		"tasks.0.shift",
		{
			tasks: [
				{ taskId: null, title: "Kiosk", slots: 1, shift: { start: values.end, end: values.start } },
			],
		},
		"Slutt må være etter start.",
	],
	["place", { place: "x".repeat(201) }, "Teksten kan ha maks 200 tegn"],
	["audience", { audience: { ...audience, classIds: [] } }, "Velg hvem som skal få dette."],
	[
		"tasks.0.title",
		{ tasks: [{ taskId: null, title: "", slots: 1, shift: null }] },
		"Dette feltet må fylles ut",
	],
])("an invalid %s gets its own error", (path, changes, message) => {
	const { error } = buildEventSchema(i18n.t).safeParse({ ...values, ...changes })

	expect(error?.issues.map((issue) => [issue.path.join("."), issue.message])).toEqual([
		[path, message],
	])
})

test("moving the start keeps the duration", () => {
	const schedule = { start: "2027-01-16T10:00:00Z", end: "2027-01-16T13:00:00Z" }

	expect(getMovedEnd(schedule, new Date("2027-04-03T22:30:00Z"))).toBe("2027-04-04T01:30:00.000Z")
})

test("moving the start keeps an end that was before it", () => {
	const schedule = { start: "2027-01-16T17:00:00Z", end: "2027-01-16T13:00:00Z" }

	expect(getMovedEnd(schedule, new Date("2027-01-16T10:00:00Z"))).toBe(schedule.end)
})

test("an edit sends the task ids, by which the server keeps the takers", () => {
	const task = buildTask()

	const update = toEventUpdate(toEventFormValues(buildEvent({ tasks: [task] }), audience))

	expect(update.tasks).toEqual([{ id: task.id, title: task.title, slots: task.slots, shift: null }])
})

test("an edit keeps the dates of an all-day event", () => {
	const allDayDates = { first: "2027-03-27", last: "2027-03-28" }

	const update = toEventUpdate(toEventFormValues(buildEvent({ allDayDates }), audience))

	expect(update.allDayDates).toEqual(allDayDates)
})

test("a copy of a past event moves with its deadline and shifts to the next same weekday", () => {
	jest.useFakeTimers({ now: new Date("2027-03-31T10:00:00Z") })
	const shift = { start: "2027-03-13T10:00:00Z", end: "2027-03-13T11:00:00Z" }
	const event = buildEvent({
		start: shift.start,
		rsvpDeadline: "2027-03-11",
		tasks: [buildTask({ shift })],
	})

	expect(buildDuplicateValues(event, audience)).toMatchObject({
		start: "2027-04-03T09:00:00.000Z",
		rsvpDeadline: "2027-04-01",
		tasks: [{ taskId: null, shift: { start: "2027-04-03T09:00:00.000Z" } }],
	})
})

test("a new shift follows the previous one with the same duration", () => {
	const shift = { start: "2027-05-17T10:00:00.000Z", end: "2027-05-17T11:30:00.000Z" }
	const tasks = [{ taskId: null, title: "Kiosk", slots: 2, shift }]

	expect(buildDefaultShift({ ...values, tasks }, 1)).toEqual({
		start: shift.end,
		end: "2027-05-17T13:00:00.000Z",
	})
})
