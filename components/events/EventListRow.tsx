import { useNavigation } from "@react-navigation/native"
import { isEqual } from "es-toolkit"
import { memo } from "react"
import { View } from "react-native"
import { SectionTitle } from "@/components/ui/SectionTitle"
import type { EventListEntry } from "@/helpers/eventList"
import { useMinuteRefresh } from "@/hooks/useMinuteRefresh"
import { EventListItem } from "./EventListItem"

export const EventListRow = memo(function EventListRow({ event, groupTitle }: EventListEntry) {
	const navigation = useNavigation()
	useMinuteRefresh()

	return (
		<View className="gap-2 px-4 pb-3">
			{groupTitle && <SectionTitle title={groupTitle} />}
			<EventListItem
				event={event}
				onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
			/>
		</View>
	)
}, isEqual)
