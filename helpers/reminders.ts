import { dayjs } from "@/lib/dayjs"
import type { Reminder } from "@/services/database/reminders"
import type { EventEntity } from "@/types/api"

export type ReminderTime = Pick<Reminder, "offset" | "at">
type PresetOffset = Exclude<Reminder["offset"], "custom">

export const PRESET_OFFSETS: PresetOffset[] = ["15m", "1h", "1d"]

// A calendar day, unlike 24 hours, keeps the time of day across a daylight saving change.
const OFFSET_DURATIONS = { "15m": [15, "minute"], "1h": [1, "hour"], "1d": [1, "day"] } as const

export function getPresetTime(offset: PresetOffset, event: EventEntity): ReminderTime {
	const [amount, unit] = OFFSET_DURATIONS[offset]
	return { offset, at: dayjs(event.start).subtract(amount, unit).toISOString() }
}

/** A preset follows the event's start. A custom time stays, unless the event now ends before it. */
export function resolveReminderTime(
	{ offset, at }: ReminderTime,
	event: EventEntity,
): ReminderTime {
	if (offset !== "custom") return getPresetTime(offset, event)
	return dayjs(at).isBefore(event.end) ? { offset, at } : getPresetTime("1h", event)
}
