import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import { useTranslation } from "react-i18next"
import type { SheetAction } from "@/components/ui/ActionSheet"
import { useServices } from "@/contexts/ServicesContext"
import { toCalendarEntry } from "@/helpers/calendarEntry"
import { canAttend, isScheduled } from "@/helpers/events"
import { showToast } from "@/lib/toast"
import type { EventEntity } from "@/types/api"
import { useConfirmedMutation } from "./useConfirmedMutation"

/** Returns the menu actions that an event has in addition to those of every post. */
export function useEventActions(event: EventEntity): SheetAction[] {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { deviceCalendar } = useServices()
	const { mutate: cancelEvent } = useConfirmedMutation(
		{
			title: t("events.cancellation.title", { title: event.title }),
			message: t("events.cancellation.message"),
			confirmLabel: t("events.cancellation.action"),
			cancelLabel: t("events.cancellation.keep"),
		},
		(api) =>
			api.POST("/events/{event_id}/cancellation", { params: { path: { event_id: event.id } } }),
	)

	function addToCalendar() {
		deviceCalendar
			.openEntryForm(toCalendarEntry(event))
			.catch(() => showToast(t("events.detail.calendarFailed"), "error"))
	}

	return compact<SheetAction | false>([
		canAttend(event) && {
			label: t("events.detail.addToCalendar"),
			icon: "calendar-outline",
			onPress: addToCalendar,
		},
		!event.isSiblingOnly && {
			label: t("events.detail.duplicate"),
			icon: "copy-outline",
			onPress: () => navigation.navigate("EventEditor", { sourceEventId: event.id }),
		},
		event.canEdit &&
			isScheduled(event) && {
				label: t("events.cancellation.action"),
				icon: "close-circle-outline",
				destructive: true,
				onPress: cancelEvent,
			},
	])
}
