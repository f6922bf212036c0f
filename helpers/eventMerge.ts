import { isEqual, pick } from "es-toolkit"
import type { EventFormValues } from "./eventForm"

type TaskValues = EventFormValues["tasks"][number]

/** The versions of a value that two organizers have edited at the same time. */
interface Versions<Value> {
	/** When the user began to edit. */
	base: Value
	own: Value
	/** On the server now. */
	stored: Value
}

/** Fields that are valid only together are in one group. */
const FIELD_GROUPS = [
	["title"],
	["start", "end", "isAllDay"],
	["rsvpDeadline"],
	["place"],
	["description"],
	["audience"],
	["includeSiblings"],
	["coOrganizerIds"],
] as const

/**
 * Applies the user's changes to the stored values. `hasConflict` is true if another organizer changed
 * the same field or task differently, in which case `values` has the user's version.
 */
export function mergeEventEdits(versions: Versions<EventFormValues>): {
	values: EventFormValues
	hasConflict: boolean
} {
	const fields = FIELD_GROUPS.map((keys) => mapVersions(versions, (values) => pick(values, keys)))
	const tasks = listTaskVersions(mapVersions(versions, (values) => values.tasks))
	const values: EventFormValues = Object.assign({}, ...fields.map(selectVersion), {
		tasks: tasks.flatMap((task) => selectVersion(task) ?? []),
	})
	return { values, hasConflict: fields.some(isConflict) || tasks.some(isConflict) }
}

/** A version is undefined where the task is not yet added, or is deleted. */
function listTaskVersions(versions: Versions<TaskValues[]>): Versions<TaskValues | undefined>[] {
	const findVersions = ({ taskId }: TaskValues) =>
		mapVersions(versions, (tasks) => tasks.find((task) => task.taskId === taskId))
	const omittedTasks = versions.stored.map(findVersions).filter(({ own }) => !own)
	const newTasks = versions.own.filter(({ taskId }) => !taskId)

	return [
		...versions.own.map((task) =>
			task.taskId ? findVersions(task) : { base: undefined, own: task, stored: undefined },
		),
		// After a lost response, an added task is one of the form's own, which the server matches likewise.
		...omittedTasks.filter(
			({ base, stored }) => base || !newTasks.some((task) => isSameTask(task, stored)),
		),
	]
}

function isSameTask(first: TaskValues, second: TaskValues | undefined): boolean {
	const getStartTime = ({ shift }: TaskValues) => shift && Date.parse(shift.start)
	return first.title === second?.title && getStartTime(first) === getStartTime(second)
}

function mapVersions<Value, Result>(
	{ base, own, stored }: Versions<Value>,
	transform: (value: Value) => Result,
): Versions<Result> {
	return { base: transform(base), own: transform(own), stored: transform(stored) }
}

function selectVersion<Value>({ base, own, stored }: Versions<Value>): Value {
	return isEqual(own, base) ? stored : own
}

function isConflict({ base, own, stored }: Versions<unknown>): boolean {
	return !isEqual(own, base) && !isEqual(stored, base) && !isEqual(own, stored)
}
