import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { hasRecentRsvpReminder } from "@/helpers/events"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { EventEntity } from "@/types/api"

interface RsvpReminderButtonProps {
	event: EventEntity
}

export function RsvpReminderButton({ event }: RsvpReminderButtonProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const { mutate, isMutating } = useConfirmedMutation(
		{
			title: t("events.rsvpReminder.title"),
			message: t("events.rsvpReminder.message"),
			confirmLabel: t("common.send"),
			destructive: false,
		},
		(api) =>
			api.POST("/events/{event_id}/rsvp-reminder", { params: { path: { event_id: event.id } } }),
	)

	if (hasRecentRsvpReminder(event)) {
		return <Notice tone="success" icon="checkmark-circle" message={t("events.rsvpReminder.sent")} />
	}

	return (
		<>
			<Button
				small
				variant="tonal"
				icon="notifications-outline"
				label={t("events.rsvpReminder.action")}
				loading={isMutating}
				disabled={!isOnline}
				onPress={mutate}
			/>
			<OfflineNotice />
		</>
	)
}
