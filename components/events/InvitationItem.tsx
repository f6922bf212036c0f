import { useNavigation } from "@react-navigation/native"
import { compact, isEqual } from "es-toolkit"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/Button"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import { formatAudience } from "@/helpers/audience"
import { formatDeadline, formatEventStart } from "@/helpers/eventDates"
import type { Invitation } from "@/helpers/events"
import { useMinuteRefresh } from "@/hooks/useMinuteRefresh"
import { useOwnChildren } from "@/hooks/useOwnChildren"
import { useSubmitRsvp } from "@/hooks/useSubmitRsvp"

/** A row for a ListCard, which asks for one child's answer. */
export const InvitationItem = memo(function InvitationItem({ event, childId }: Invitation) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const submitRsvp = useSubmitRsvp(event.id, childId)
	const child = useOwnChildren()?.find(({ id }) => id === childId)
	useMinuteRefresh()
	if (!child) return null

	const question = t("events.rsvp.question", { name: child.firstName, title: event.title })
	const audienceLabel = event.audience && formatAudience(event.audience)
	const summary = compact([formatEventStart(event), audienceLabel]).join(" · ")
	const deadline = event.rsvpDeadline && formatDeadline(event.rsvpDeadline)

	return (
		<View role="group" aria-label={question} className="pb-3">
			<ListItem
				title={question}
				subtitle={compact([summary, deadline]).join("\n")}
				leading={<IconTile icon="mail-open" />}
				showChevron={false}
				onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
			/>
			<View className="-mt-1 flex-row flex-wrap gap-2">
				<Button
					small
					icon="checkmark"
					label={t("events.rsvp.attending")}
					className="min-w-[45%] grow"
					onPress={() => submitRsvp("yes")}
				/>
				<Button
					small
					variant="secondary"
					label={t("events.rsvp.notAttending")}
					className="min-w-[45%] grow"
					onPress={() => submitRsvp("no")}
				/>
			</View>
		</View>
	)
}, isEqual)
