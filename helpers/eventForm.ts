import type { TFunction } from "i18next"
import { z } from "zod"
import { dayjs } from "@/lib/dayjs"
import type { EventEntity, EventUpdate } from "@/types/api"
import { buildAudienceSchema, toAudienceInput, type AudienceSelection } from "./audience"
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from "./limits"
import { buildRequiredTextSchema, buildTextSchema } from "./validation"

const DEFAULT_START_HOUR = 18
const DEFAULT_DURATION_HOURS = 2

/** `start` and `end` are ISO timestamps, so that the values can be stored as a JSON draft. */
export interface EventFormValues {
	title: string
	start: string
	end: string
	place: string
	description: string
	audience: AudienceSelection
	includeSiblings: boolean
	/** `useFieldArray` reserves the name `id`. */
	tasks: { taskId: string | null; title: string; slots: number }[]
}

export interface EventDraft {
	clientId: string
	values: EventFormValues
}

export function buildEventSchema(t: TFunction): z.ZodType<EventFormValues, EventFormValues> {
	const titleSchema = buildRequiredTextSchema(t, MAX_NAME_LENGTH)
	return z
		.object({
			title: titleSchema,
			start: z.string(),
			end: z.string(),
			place: buildTextSchema(t, MAX_NAME_LENGTH),
			description: buildTextSchema(t, MAX_LONG_TEXT_LENGTH),
			audience: buildAudienceSchema(t),
			includeSiblings: z.boolean(),
			tasks: z.array(
				z.object({ taskId: z.string().nullable(), title: titleSchema, slots: z.number() }),
			),
		})
		.refine(({ start, end }) => dayjs(end).isAfter(start), {
			path: ["end"],
			error: t("errors.end_before_start"),
		})
}

export function buildNewEventValues(audience: AudienceSelection): EventFormValues {
	const start = dayjs().add(1, "day").hour(DEFAULT_START_HOUR).startOf("hour")
	return {
		title: "",
		start: start.toISOString(),
		end: start.add(DEFAULT_DURATION_HOURS, "hour").toISOString(),
		place: "",
		description: "",
		audience,
		includeSiblings: false,
		tasks: [],
	}
}

export function toEventFormValues(
	event: EventEntity,
	audience: AudienceSelection,
): EventFormValues {
	return {
		title: event.title,
		start: event.start,
		end: event.end,
		place: event.place ?? "",
		description: event.description,
		audience,
		includeSiblings: event.includeSiblings,
		tasks: event.tasks.map(({ id, title, slots }) => ({ taskId: id, title, slots })),
	}
}

export function toEventUpdate(values: EventFormValues): EventUpdate {
	return {
		...values,
		place: values.place || null,
		audience: toAudienceInput(values.audience),
		tasks: values.tasks.map(({ taskId, title, slots }) => ({ id: taskId, title, slots })),
	}
}

/** Returns the end that keeps the duration when the start moves to `newStart`. */
export function shiftEnd(
	{ start, end }: Pick<EventFormValues, "start" | "end">,
	newStart: Date,
): string {
	const duration = dayjs(end).diff(start)
	// With an invalid duration, the user is moving the start to before the end that they chose.
	return duration > 0 ? dayjs(newStart).add(duration).toISOString() : end
}
