import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useFailedWrites } from "@/hooks/usePendingWrites"
import { FailedWriteActions } from "./FailedWriteActions"
import { OfflineNotice } from "./OfflineNotice"
import { SlowSyncSpinner } from "./SlowSyncSpinner"

/** A screen's `banner`: shows being offline, failed writes and a slow sync. */
export function SyncBanner() {
	const { t } = useTranslation()
	const failedWrites = useFailedWrites()

	return (
		<>
			<OfflineNotice variant="strip" message={t("sync.offlineMessage")} />
			{failedWrites.length > 0 && (
				<View className="border-b border-border bg-surface py-1 pe-1 ps-4">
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
