import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { formatDayMonth, formatTime } from "@/helpers/dates"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { DeviceSession } from "@/types/api"
import { SettingsRow } from "./SettingsRow"

interface DeviceRowProps {
	device: DeviceSession
	onSignedOut: () => void
}

export function DeviceRow({ device, onSignedOut }: DeviceRowProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const { id, deviceName, createdAt, isCurrent } = device
	const { mutate, isMutating } = useConfirmedMutation(
		{
			title: t("account.signOutDeviceTitle", { deviceName }),
			message: t("account.signOutDeviceMessage"),
			confirmLabel: t("session.signOutConfirm"),
		},
		(api) => api.DELETE("/auth/sessions/{session_id}", { params: { path: { session_id: id } } }),
		{ onSuccess: onSignedOut },
	)

	const subtitle = isCurrent
		? t("account.currentDevice")
		: t("account.signedInAt", { date: formatDayMonth(createdAt), time: formatTime(createdAt) })

	return (
		<SettingsRow
			icon="phone-portrait"
			tone={isCurrent ? "success" : "info"}
			title={deviceName}
			subtitle={subtitle}
		>
			{!isCurrent && (
				<Button
					variant="dangerText"
					small
					label={t("session.signOut")}
					aria-label={t("account.signOutDevice", { deviceName })}
					loading={isMutating}
					disabled={!isOnline}
					onPress={mutate}
				/>
			)}
		</SettingsRow>
	)
}
