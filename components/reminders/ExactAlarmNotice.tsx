import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Notice } from "@/components/ui/Notice"
import { useServices } from "@/contexts/ServicesContext"
import { useDeviceState } from "@/hooks/useStoredValue"
import { showErrorToast } from "@/services/api/errors"

interface ExactAlarmNoticeProps {
	/** No Expo module can read the setting, so having opened it counts as the answer. */
	hideOnceOpened?: boolean
	className?: string
}

export function ExactAlarmNotice({ hideOnceOpened = false, className }: ExactAlarmNoticeProps) {
	const { t } = useTranslation()
	const { openExactAlarmSettings } = useServices().notificationScheduler
	const [wasOpened, setWasOpened] = useDeviceState<boolean>("wasExactAlarmSettingOpened")

	if (!openExactAlarmSettings || (hideOnceOpened && wasOpened !== null)) return null

	return (
		<View className={className}>
			<Notice
				icon="alarm"
				message={t("reminders.exactAlarm.message")}
				action={{
					label: t("reminders.exactAlarm.action"),
					onPress: () => openExactAlarmSettings().then(() => setWasOpened(true), showErrorToast),
				}}
			/>
		</View>
	)
}
