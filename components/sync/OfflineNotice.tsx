import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { useIsOnline } from "@/hooks/useIsOnline"

interface OfflineNoticeProps {
	variant?: "card" | "strip"
	message?: string
}

/** Says, while offline, that an action needs a connection. */
export function OfflineNotice({ variant = "card", message }: OfflineNoticeProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	if (isOnline) return null

	return (
		<Notice
			variant={variant}
			tone="warning"
			icon="cloud-offline"
			title={t("sync.offlineTitle")}
			message={message ?? t("sync.needsConnection")}
		/>
	)
}
