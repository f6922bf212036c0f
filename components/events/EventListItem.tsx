import { compact } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { AvatarStack } from "@/components/ui/AvatarStack"
import { Card } from "@/components/ui/Card"
import { formatAudience } from "@/helpers/audience"
import { formatEventWeekday } from "@/helpers/eventDates"
import { isScheduled } from "@/helpers/events"
import { getInviteeName } from "@/helpers/invitees"
import type { EventEntity } from "@/types/api"
import { EventDateTile } from "./EventDateTile"
import { EventStatusTag } from "./EventStatusTag"

interface EventListItemProps {
	event: EventEntity
	onPress: () => void
}

export function EventListItem({ event, onPress }: EventListItemProps) {
	const { t } = useTranslation()
	const placeOrAudience = event.place ?? (event.audience && formatAudience(event.audience))
	const attendees = (event.invitees ?? [])
		.filter(({ answer, isSibling }) => answer === "yes" && !isSibling)
		.map((invitee) => ({ id: invitee.responder?.id, name: getInviteeName(invitee) }))

	return (
		<Card className="gap-2.5" onPress={onPress}>
			<View className="flex-row items-center gap-3">
				<EventDateTile event={event} />
				<View className="flex-1">
					<AppText variant="bodyStrong">{event.title}</AppText>
					<AppText variant="caption" color="muted" numberOfLines={3}>
						{compact([formatEventWeekday(event), placeOrAudience]).join(" · ")}
					</AppText>
				</View>
				{event.isCancelled && <EventStatusTag event={event} />}
			</View>
			{isScheduled(event) && (
				<View className="flex-row flex-wrap items-center justify-between gap-2">
					<View className="flex-row items-center gap-1.5">
						{attendees.length > 0 && <AvatarStack people={attendees} />}
						<AppText variant="caption" color="muted">
							{event.counts
								? t("events.invitees.yes", { count: event.counts.yes })
								: t("events.detail.siblingsWelcome")}
						</AppText>
					</View>
					<EventStatusTag event={event} showTaskTitles />
				</View>
			)}
		</Card>
	)
}
