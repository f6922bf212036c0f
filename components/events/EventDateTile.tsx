import { DateTile } from "@/components/ui/DateTile"
import { useClassTone } from "@/hooks/useOwnChildren"
import type { EventEntity } from "@/types/api"

interface EventDateTileProps {
	event: EventEntity
}

export function EventDateTile({ event }: EventDateTileProps) {
	const tone = useClassTone(event.audience?.classIds ?? [])
	return <DateTile date={event.start} tone={tone} />
}
