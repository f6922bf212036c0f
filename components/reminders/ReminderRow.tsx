import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { EventInfoRow } from "@/components/events/EventInfoRow"
import { PermissionNotice } from "@/components/notifications/PermissionNotice"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { formatShortDateTime } from "@/helpers/dates"
import { canAttend } from "@/helpers/events"
import type { ReminderTime } from "@/helpers/reminders"
import { useNotificationPermission } from "@/hooks/useNotificationPermission"
import { useReminder } from "@/hooks/useReminder"
import type { EventEntity } from "@/types/api"
import { ExactAlarmNotice } from "./ExactAlarmNotice"
import { ReminderOptions } from "./ReminderOptions"

interface ReminderRowProps {
	event: EventEntity
}

export function ReminderRow({ event }: ReminderRowProps) {
	const { t } = useTranslation()
	const [reminder, setReminder] = useReminder(event.id)
	const { permission, requestPermission } = useNotificationPermission()
	const [isSheetOpen, setIsSheetOpen] = useState(false)

	if (!canAttend(event)) return null
	if (reminder === undefined)
		return <EventInfoRow icon="alarm-outline" text={t("reminders.title")} />

	function formatReminder({ offset, at }: ReminderTime): string {
		const time = offset === "custom" ? formatShortDateTime(at) : t(`reminders.offsets.${offset}`)
		return t("reminders.summary", { time })
	}

	function handleChange(time: ReminderTime | null) {
		setIsSheetOpen(false)
		setReminder(time)
		if (time && permission === "requestable") requestPermission()
	}

	return (
		<>
			<EventInfoRow
				icon="alarm-outline"
				text={reminder ? formatReminder(reminder) : t("reminders.none")}
				action={{
					label: reminder ? t("common.change") : t("common.add"),
					onPress: () => setIsSheetOpen(true),
				}}
			/>
			{reminder && permission === "granted" && <ExactAlarmNotice hideOnceOpened className="pb-3" />}
			{reminder && permission !== "granted" && (
				<View className="pb-3">
					<PermissionNotice message={t("reminders.permissionWarning")} />
				</View>
			)}
			<BottomSheet
				visible={isSheetOpen}
				title={t("reminders.title")}
				onClose={() => setIsSheetOpen(false)}
			>
				<ReminderOptions event={event} value={reminder} onChange={handleChange} />
			</BottomSheet>
		</>
	)
}
