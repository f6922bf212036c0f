import { openSettings } from "expo-linking"
import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { useNotificationPermission } from "@/hooks/useNotificationPermission"
import { showErrorToast } from "@/services/api/errors"

interface PermissionNoticeProps {
	/** What the user misses without the permission. */
	message: string
}

export function PermissionNotice({ message }: PermissionNoticeProps) {
	const { t } = useTranslation()
	const { permission, requestPermission } = useNotificationPermission()

	if (!permission || permission === "granted") return null

	return (
		<Notice
			tone="warning"
			icon="notifications-off"
			title={t("notifications.permission.disabled")}
			message={message}
			action={
				permission === "denied"
					? { label: t("common.openSettings"), onPress: () => openSettings().catch(showErrorToast) }
					: { label: t("notifications.permission.enable"), onPress: requestPermission }
			}
		/>
	)
}
