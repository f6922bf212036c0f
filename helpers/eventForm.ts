import { clamp } from "es-toolkit"
import type { TFunction } from "i18next"
import { z } from "zod"
import { dayjs } from "@/lib/dayjs"
import type { EventEntity, EventUpdate, Shift } from "@/types/api"
import {
	buildAudienceSchema,
	toAudienceInput,
	toAudienceSelection,
	type AudienceSelection,
} from "./audience"
import { countDaysFromToday, formatIsoDate, type DateInput } from "./dates"
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from "./limits"
import { buildRequiredTextSchema, buildTextSchema } from "./validation"

const DEFAULT_START_HOUR = 18
const DEFAULT_DURATION_HOURS = 2
const DEFAULT_DEADLINE_DAYS = 2
const DEFAULT_SHIFT_MINUTES = 60
const ALL_DAY_SHIFT_START_HOUR = 10

/** `start` and `end` are ISO timestamps, so that the values can be stored as a JSON draft. */
export interface EventFormValues {
	title: string
	start: string
	end: string
	/** Only the dates of `start` and `end` count. */
	isAllDay: boolean
	/** An ISO date. */
	rsvpDeadline: string | null
	place: string
	description: string
	audience: AudienceSelection
	includeSiblings: boolean
	coOrganizerIds: string[]
	/** `useFieldArray` reserves the name `id`. */
	tasks: { taskId: string | null; title: string; slots: number; shift: Shift | null }[]
}

export interface EventDraft {
	clientId: string
	/** True once a request with `clientId` may have reached the server. */
	wasSubmitted: boolean
	/** The values when editing began. */
	baseValues: EventFormValues
	values: EventFormValues
}

export function buildEventSchema(t: TFunction): z.ZodType<EventFormValues, EventFormValues> {
	const titleSchema = buildRequiredTextSchema(t, MAX_NAME_LENGTH)
	const shiftSchema = z
		.object({ start: z.string(), end: z.string() })
		.refine(({ start, end }) => dayjs(end).isAfter(start), t("errors.end_before_start"))
	return z
		.object({
			title: titleSchema,
			start: z.string(),
			end: z.string(),
			isAllDay: z.boolean(),
			rsvpDeadline: z.string().nullable(),
			place: buildTextSchema(t, MAX_NAME_LENGTH),
			description: buildTextSchema(t, MAX_LONG_TEXT_LENGTH),
			audience: buildAudienceSchema(t),
			includeSiblings: z.boolean(),
			coOrganizerIds: z.array(z.string()),
			tasks: z.array(
				z.object({
					taskId: z.string().nullable(),
					title: titleSchema,
					slots: z.number(),
					shift: shiftSchema.nullable(),
				}),
			),
		})
		.refine(({ start, rsvpDeadline }) => !rsvpDeadline || !dayjs(rsvpDeadline).isAfter(start), {
			path: ["rsvpDeadline"],
			error: t("errors.deadline_after_start"),
		})
		.refine(
			({ start, end, isAllDay }) =>
				(isAllDay ? dayjs(end).endOf("day") : dayjs(end)).isAfter(start),
			{
				path: ["end"],
				error: t("errors.end_before_start"),
			},
		)
}

function buildDefaultTimes(
	firstDay: DateInput,
	lastDay: DateInput,
): Pick<EventFormValues, "start" | "end"> {
	return {
		start: dayjs(firstDay).hour(DEFAULT_START_HOUR).startOf("hour").toISOString(),
		end: dayjs(lastDay)
			.hour(DEFAULT_START_HOUR + DEFAULT_DURATION_HOURS)
			.startOf("hour")
			.toISOString(),
	}
}

export function buildNewEventValues(audience: AudienceSelection): EventFormValues {
	const tomorrow = dayjs().add(1, "day")
	return {
		title: "",
		...buildDefaultTimes(tomorrow, tomorrow),
		isAllDay: false,
		rsvpDeadline: null,
		place: "",
		description: "",
		audience,
		includeSiblings: false,
		coOrganizerIds: [],
		tasks: [],
	}
}

export function toEventFormValues(
	event: EventEntity,
	audience: AudienceSelection,
): EventFormValues {
	const { start, end, allDayDates } = event
	return {
		title: event.title,
		...(allDayDates ? buildDefaultTimes(allDayDates.first, allDayDates.last) : { start, end }),
		isAllDay: !!allDayDates,
		rsvpDeadline: event.rsvpDeadline,
		place: event.place ?? "",
		description: event.description,
		audience,
		includeSiblings: event.includeSiblings,
		coOrganizerIds: event.coOrganizers.map(({ id }) => id),
		tasks: event.tasks.map(({ id, title, slots, shift }) => ({ taskId: id, title, slots, shift })),
	}
}

/** The copy is on the same weekday and time, in the first week that is after both `event` and today. */
export function buildDuplicateValues(
	event: EventEntity,
	defaultAudience: AudienceSelection,
): EventFormValues {
	const audience =
		event.audience && !event.isReadOnly ? toAudienceSelection(event.audience) : defaultAudience
	const values = toEventFormValues(event, audience)
	const weekCount = Math.max(Math.floor(-countDaysFromToday(values.start) / 7), 0) + 1
	const copy = {
		...values,
		coOrganizerIds: [],
		tasks: values.tasks.map((task) => ({ ...task, taskId: null })),
	}
	return moveStart(copy, dayjs(values.start).add(weekCount, "week").toDate())
}

export function toEventUpdate({ isAllDay, ...values }: EventFormValues): EventUpdate {
	return {
		...values,
		allDayDates: isAllDay
			? { first: formatIsoDate(values.start), last: formatIsoDate(values.end) }
			: null,
		place: values.place || null,
		audience: toAudienceInput(values.audience),
		tasks: values.tasks.map(({ taskId, ...task }) => ({ id: taskId, ...task })),
	}
}

/** Returns the end that keeps the duration when the start moves to `newStart`. */
export function getMovedEnd(
	{ start, end }: Pick<EventFormValues, "start" | "end">,
	newStart: Date,
): string {
	const duration = dayjs(end).diff(start)
	// With an invalid duration, the user is moving the start to before the end that they chose.
	return duration > 0 ? dayjs(newStart).add(duration).toISOString() : end
}

/** The deadline and the shifts move by whole days, so that each shift keeps its time of day. */
export function moveStart(values: EventFormValues, newStart: Date): EventFormValues {
	const dayCount = countDaysFromToday(newStart) - countDaysFromToday(values.start)
	const addDays = (date: string): string => dayjs(date).add(dayCount, "day").toISOString()

	return {
		...values,
		start: newStart.toISOString(),
		end: getMovedEnd(values, newStart),
		rsvpDeadline: values.rsvpDeadline && formatIsoDate(addDays(values.rsvpDeadline)),
		tasks: values.tasks.map(({ shift, ...task }) => ({
			...task,
			shift: shift && { start: addDays(shift.start), end: addDays(shift.end) },
		})),
	}
}

export function getDefaultDeadline(start: string): string {
	const dayCount = clamp(countDaysFromToday(start), 0, DEFAULT_DEADLINE_DAYS)
	return formatIsoDate(dayjs(start).subtract(dayCount, "day"))
}

/** The shift follows the last one before `taskIndex` with the same duration, or starts with the event. */
export function buildDefaultShift(
	{ start, isAllDay, tasks }: EventFormValues,
	taskIndex: number,
): Shift {
	const previous = tasks.slice(0, taskIndex).findLast((task) => task.shift)?.shift
	const eventStart = isAllDay ? dayjs(start).hour(ALL_DAY_SHIFT_START_HOUR).startOf("hour") : start
	const shiftStart = dayjs(previous?.end ?? eventStart)
	const minuteCount = previous
		? dayjs(previous.end).diff(previous.start, "minute")
		: DEFAULT_SHIFT_MINUTES
	return {
		start: shiftStart.toISOString(),
		end: shiftStart.add(minuteCount, "minute").toISOString(),
	}
}
