import { i18n, setLanguage } from "@/lib/i18n"
import { buildEvent, buildTask } from "@/test/factories/events"
import { buildAudience } from "@/test/factories/posts"
import { toAudienceSelection } from "./audience"
import {
	buildEventSchema,
	buildNewEventValues,
	shiftEnd,
	toEventFormValues,
	toEventUpdate,
} from "./eventForm"

const audience = toAudienceSelection(buildAudience())
const values = { ...buildNewEventValues(audience), title: "Akedag" }

beforeEach(() => setLanguage("nb"))

test("a new event needs only a title", () => {
	expect(buildEventSchema(i18n.t).parse(values)).toEqual(values)
})

test.each([
	["title", { title: "  " }, "Dette feltet må fylles ut"],
	["end", { end: values.start }, "Slutt må være etter start."],
	["place", { place: "x".repeat(201) }, "Teksten kan ha maks 200 tegn"],
	["audience", { audience: { ...audience, classIds: [] } }, "Velg hvem som skal få dette."],
	[
		"tasks.0.title",
		{ tasks: [{ taskId: null, title: "", slots: 1 }] },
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

	expect(shiftEnd(schedule, new Date("2027-04-03T22:30:00Z"))).toBe("2027-04-04T01:30:00.000Z")
})

test("moving the start keeps an end that was before it", () => {
	const schedule = { start: "2027-01-16T17:00:00Z", end: "2027-01-16T13:00:00Z" }

	expect(shiftEnd(schedule, new Date("2027-01-16T10:00:00Z"))).toBe(schedule.end)
})

test("an edit sends the task ids, by which the server keeps the takers", () => {
	const task = buildTask()

	const update = toEventUpdate(toEventFormValues(buildEvent({ tasks: [task] }), audience))

	expect(update.tasks).toEqual([{ id: task.id, title: task.title, slots: task.slots }])
})
