import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Spinner } from "@/components/ui/Spinner"
import type { HistoryStatus } from "@/hooks/useMessageHistory"

interface HistoryHeaderProps {
	status: HistoryStatus
	/** Whether the conversation has messages from before the user was added. */
	hasJoinedLater: boolean
	onLoad: () => void
}

/** Shown above the oldest loaded message. */
export function HistoryHeader({ status, hasJoinedLater, onLoad }: HistoryHeaderProps) {
	const { t } = useTranslation()
	const hasMessage =
		status === "offline" || status === "failed" || (status === "complete" && hasJoinedLater)

	// The minimum height keeps the messages from moving while a page loads.
	return (
		<View className="min-h-14 items-center justify-center px-8 pt-2">
			{hasMessage && (
				<AppText variant="caption" color="muted" className="text-center">
					{t(`conversations.thread.history.${status}`)}
				</AppText>
			)}
			{status === "loading" && <Spinner />}
			{(status === "partial" || status === "failed") && (
				<Button
					small
					variant="text"
					label={t(status === "failed" ? "common.retry" : "conversations.thread.showOlder")}
					onPress={onLoad}
				/>
			)}
		</View>
	)
}
