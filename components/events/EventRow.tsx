import { useNavigation } from "@react-navigation/native"
import { compact, isEqual } from "es-toolkit"
import { memo } from "react"
import { ListItem } from "@/components/ui/ListItem"
import { formatAudience } from "@/helpers/audience"
import { formatEventWeekday } from "@/helpers/eventDates"
import { useMinuteRefresh } from "@/hooks/useMinuteRefresh"
import type { EventEntity } from "@/types/api"
import { EventDateTile } from "./EventDateTile"
import { EventStatusTag } from "./EventStatusTag"

interface EventRowProps {
	event: EventEntity
}

/** A row for a ListCard, which opens the event. */
export const EventRow = memo(function EventRow({ event }: EventRowProps) {
	const navigation = useNavigation()
	useMinuteRefresh()
	const audienceLabel = event.audience && formatAudience(event.audience)

	return (
		<ListItem
			title={event.title}
			subtitle={compact([formatEventWeekday(event), audienceLabel]).join(" · ")}
			leading={<EventDateTile event={event} />}
			onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
		>
			<EventStatusTag event={event} />
		</ListItem>
	)
}, isEqual)
