import { DateTile } from "@/components/ui/DateTile"
import { getEventStart } from "@/helpers/eventDates"
import { useClassTone } from "@/hooks/useOwnChildren"
import type { EventEntity } from "@/types/api"

interface EventDateTileProps {
	event: EventEntity
}

export function EventDateTile({ event }: EventDateTileProps) {
	const tone = useClassTone(event.audience?.classIds ?? [])
	return <DateTile date={getEventStart(event)} tone={tone} />
}
