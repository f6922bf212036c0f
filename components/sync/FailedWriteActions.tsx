import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Icon } from "@/components/ui/Icon"
import { useConfirm } from "@/contexts/ConfirmContext"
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
	const confirm = useConfirm()
	useScreenReaderMessage(label)

	function handleRetry() {
		for (const write of writes) queue.retryWrite(write.clientId).catch(showErrorToast)
	}

	async function confirmDiscard() {
		const texts = writes.map((write) => ("text" in write ? write.text : "")).filter(Boolean)
		if (texts.length === 0) return true
		return confirm({
			title: t("unsavedChanges.title"),
			message: texts.join("\n"),
			confirmLabel: t("unsavedChanges.discard"),
		})
	}

	async function handleDiscard() {
		if (!(await confirmDiscard())) return
		for (const write of writes) queue.discardWrite(write.clientId).catch(showErrorToast)
	}

	return (
		<View role="alert" className="flex-row flex-wrap items-center gap-x-1.5">
			<Icon name="alert-circle" size={18} color="danger" />
			<AppText variant="captionStrong" color="danger" className="max-w-full">
				{label}
			</AppText>
			<View className="ms-auto max-w-full flex-row flex-wrap gap-x-4">
				<Button small variant="text" label={t("common.retry")} onPress={handleRetry} />
				<Button small variant="dangerText" label={t("sync.discard")} onPress={handleDiscard} />
			</View>
		</View>
	)
}
