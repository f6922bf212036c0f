import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useFailedWrites } from "@/hooks/usePendingWrites"
import { FailedWriteActions } from "./FailedWriteActions"
import { OfflineNotice } from "./OfflineNotice"
import { SlowSyncSpinner } from "./SlowSyncSpinner"

interface SyncBannerProps {
	/** Replaces the message that writes are queued. */
	offlineMessage?: string
}

/** A screen's `banner`: shows being offline, failed writes and a slow sync. */
export function SyncBanner({ offlineMessage }: SyncBannerProps) {
	const { t } = useTranslation()
	const failedWrites = useFailedWrites()

	return (
		<>
			<OfflineNotice variant="strip" message={offlineMessage ?? t("sync.offlineMessage")} />
			{failedWrites.length > 0 && (
				<View className="border-b border-border bg-surface px-4 py-1">
					<FailedWriteActions
						label={t("sync.failedCount", { count: failedWrites.length })}
						writes={failedWrites}
					/>
				</View>
			)}
			<SlowSyncSpinner />
		</>
	)
}
