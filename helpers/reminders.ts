import type { Dayjs } from "dayjs"
import { dayjs } from "@/lib/dayjs"
import type { Reminder } from "@/services/database/reminders"
import type { EventEntity } from "@/types/api"
import { getEventStart } from "./eventDates"

export type ReminderTime = Pick<Reminder, "offset" | "at">
type PresetOffset = Exclude<Reminder["offset"], "custom">

const PRESET_TIMES: Record<PresetOffset, (start: Dayjs) => Dayjs> = {
	"15m": (start) => start.subtract(15, "minute"),
	"1h": (start) => start.subtract(1, "hour"),
	// A calendar day, unlike 24 hours, keeps the time of day across a daylight saving change.
	"1d": (start) => start.subtract(1, "day"),
	sameMorning: (start) => start.hour(7),
	eveningBefore: (start) => start.subtract(1, "day").hour(18),
}

export function listPresetOffsets(event: EventEntity): PresetOffset[] {
	return event.allDayDates ? ["sameMorning", "eveningBefore"] : ["15m", "1h", "1d"]
}

export function getPresetTime(offset: PresetOffset, event: EventEntity): ReminderTime {
	return { offset, at: PRESET_TIMES[offset](dayjs(getEventStart(event))).toISOString() }
}

/**
 * A preset follows the event's start, and a custom time stays. A default replaces a time after the
 * event's end, and a preset that the event no longer has.
 */
export function resolveReminderTime(
	{ offset, at }: ReminderTime,
	event: EventEntity,
): ReminderTime {
	const defaultTime = getPresetTime(event.allDayDates ? "eveningBefore" : "1h", event)
	if (offset === "custom") return dayjs(at).isBefore(event.end) ? { offset, at } : defaultTime
	return listPresetOffsets(event).includes(offset) ? getPresetTime(offset, event) : defaultTime
}
