import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Icon } from "@/components/ui/Icon"
import { useSession } from "@/contexts/SessionContext"
import { useScreenReaderMessage } from "@/hooks/useScreenReaderMessage"
import { showErrorToast } from "@/services/api/errors"
import type { PendingWrite } from "@/types/writes"

interface FailedWriteActionsProps {
	label: string
	writes: PendingWrite[]
}

export function FailedWriteActions({ label, writes }: FailedWriteActionsProps) {
	const { t } = useTranslation()
	const { queue } = useSession()
	useScreenReaderMessage(label)

	function handleRetry() {
		for (const write of writes) queue.retryWrite(write.clientId).catch(showErrorToast)
	}

	function handleDiscard() {
		for (const write of writes) queue.discardWrite(write.clientId).catch(showErrorToast)
	}

	return (
		<View role="alert" className="flex-row flex-wrap items-center gap-x-1.5">
			<Icon name="alert-circle" size={18} color="danger" />
			<AppText variant="captionStrong" color="danger">
				{label}
			</AppText>
			<View className="ms-auto flex-row">
				<Button small variant="text" label={t("common.retry")} onPress={handleRetry} />
				<Button small variant="dangerText" label={t("sync.discard")} onPress={handleDiscard} />
			</View>
		</View>
	)
}
