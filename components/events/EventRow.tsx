import { useNavigation } from "@react-navigation/native"
import { compact, isEqual } from "es-toolkit"
import { memo } from "react"
import { Pressable, View } from "react-native"
import { AppText } from "@/components/ui/AppText"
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
		<Pressable
			role="button"
			onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
			className="flex-row items-center gap-3 py-3 active:opacity-60"
		>
			<EventDateTile event={event} />
			<View className="flex-1 gap-0.5">
				<View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
					<AppText variant="bodyStrong" className="max-w-full grow">
						{event.title}
					</AppText>
					<EventStatusTag event={event} />
				</View>
				<AppText variant="caption" color="muted">
					{compact([formatEventWeekday(event), audienceLabel]).join(" · ")}
				</AppText>
			</View>
		</Pressable>
	)
}, isEqual)
