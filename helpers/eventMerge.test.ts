import { buildClass } from "@/test/factories/classes"
import { buildEvent } from "@/test/factories/events"
import { buildAudience } from "@/test/factories/posts"
import { toAudienceSelection } from "./audience"
import { toEventFormValues, type EventFormValues } from "./eventForm"
import { mergeEventEdits } from "./eventMerge"

type Changes = Partial<EventFormValues>

const task = { taskId: "1", title: "Kake", slots: 1, shift: null }
const addedTask = { ...task, taskId: "2", title: "Saft" }
const newTask = { ...addedTask, taskId: null }
const editedTask = { ...task, slots: 2 }
const base = {
	...toEventFormValues(buildEvent(), toAudienceSelection(buildAudience(buildClass()))),
	tasks: [task],
}

function mergeChanges(own: Changes, stored: Changes) {
	return mergeEventEdits({ base, own: { ...base, ...own }, stored: { ...base, ...stored } })
}

test.each<[string, Changes, Changes, Changes]>([
	["different fields", { title: "A" }, { place: "B" }, { title: "A", place: "B" }],
	["equal changes", { title: "A" }, { title: "A" }, { title: "A" }],
	["a task that the other added", {}, { tasks: [task, addedTask] }, { tasks: [task, addedTask] }],
	["a task that the other edited", {}, { tasks: [editedTask] }, { tasks: [editedTask] }],
	["a task that the other deleted", {}, { tasks: [] }, { tasks: [] }],
	["a task that the user deleted", { tasks: [] }, {}, { tasks: [] }],
	[
		"a new task that an earlier attempt stored",
		{ tasks: [task, newTask] },
		{ tasks: [task, addedTask] },
		{ tasks: [task, newTask] },
	],
])("merges %s without a conflict", (_, own, stored, expected) => {
	expect(mergeChanges(own, stored)).toEqual({
		values: { ...base, ...expected },
		hasConflict: false,
	})
})

test.each<[string, Changes, Changes]>([
	["the same field", { title: "A" }, { title: "B" }],
	["the start and the end", { start: "2027-01-01T10:00:00Z" }, { end: "2028-01-01T10:00:00Z" }],
	["an edited task that the other deleted", { tasks: [editedTask] }, { tasks: [] }],
	["a deleted task that the other edited", { tasks: [] }, { tasks: [editedTask] }],
])("reports a conflict on %s, and keeps the user's version", (_, own, stored) => {
	expect(mergeChanges(own, stored)).toEqual({ values: { ...base, ...own }, hasConflict: true })
})
