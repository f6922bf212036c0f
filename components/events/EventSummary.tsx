import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AudienceTag } from "@/components/posts/AudienceTag"
import { ReminderRow } from "@/components/reminders/ReminderRow"
import { AppText } from "@/components/ui/AppText"
import { Tag } from "@/components/ui/Tag"
import { formatEventRange } from "@/helpers/eventDates"
import { isUpcoming } from "@/helpers/events"
import { openMap } from "@/services/device/links"
import type { EventEntity } from "@/types/api"
import { EventDateTile } from "./EventDateTile"
import { EventInfoRow } from "./EventInfoRow"

interface EventSummaryProps {
	event: EventEntity
}

/** Continues the screen's header inside ScrollContent, so that it scrolls away for the keyboard. */
export function EventSummary({ event }: EventSummaryProps) {
	const { t } = useTranslation()
	const { place } = event

	return (
		<View className="-mx-4 -mt-4 mb-1 border-b border-border bg-surface px-4 pb-1">
			<View className="flex-row items-start gap-3 pb-1 pt-2">
				<EventDateTile event={event} />
				<View className="flex-1 gap-0.5">
					<AppText role="heading" variant="title">
						{event.title}
					</AppText>
					<View className="flex-row flex-wrap gap-1.5">
						{event.audience && <AudienceTag audience={event.audience} />}
						{event.includeSiblings && (
							<Tag tone="success" label={t("events.detail.siblingsWelcome")} />
						)}
						{!isUpcoming(event) && <Tag label={t("events.detail.ended")} />}
					</View>
				</View>
			</View>
			<EventInfoRow icon="time-outline" text={formatEventRange(event)} />
			{!!place && (
				<EventInfoRow
					icon="location-outline"
					text={place}
					action={{ label: t("events.detail.map"), onPress: () => openMap(place) }}
				/>
			)}
			<ReminderRow event={event} />
		</View>
	)
}
