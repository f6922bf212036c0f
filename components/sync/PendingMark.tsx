import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"
import type { PendingWrite } from "@/types/writes"
import { FailedWriteActions } from "./FailedWriteActions"

interface PendingMarkProps {
	write: PendingWrite
}

export function PendingMark({ write }: PendingMarkProps) {
	const { t } = useTranslation()
	if (write.isFailed) return <FailedWriteActions label={t("sync.failed")} writes={[write]} />

	return (
		<View className="flex-row items-center gap-1">
			<Icon name="time-outline" size={14} color="muted" />
			<AppText variant="caption" color="muted">
				{t("sync.pending")}
			</AppText>
		</View>
	)
}
