import { upperFirst } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet"
import { formatShortDateTime } from "@/helpers/dates"
import type { ThreadMessage } from "@/helpers/thread"
import { useBlockAction } from "@/hooks/useBlockAction"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useReportAction } from "@/hooks/useReportAction"
import { copyText } from "@/services/device/clipboard"

interface MessageActionSheetProps {
	message: ThreadMessage
	isReadOnly: boolean
	onClose: () => void
}

export function MessageActionSheet({ message, isReadOnly, onClose }: MessageActionSheetProps) {
	const { t } = useTranslation()
	const { id, text, sender, isOwn } = message
	const reportAction = useReportAction({ targetType: "message", targetId: id })
	const blockAction = useBlockAction(sender)
	const { mutate: deleteMessage } = useConfirmedMutation(
		{
			title: t("conversations.thread.deleteTitle"),
			message: t("conversations.thread.deleteMessage"),
			confirmLabel: t("common.delete"),
		},
		(api) => api.DELETE("/messages/{message_id}", { params: { path: { message_id: id } } }),
	)

	const actions: SheetAction[] = []
	if (text) {
		actions.push({
			label: t("conversations.thread.copy"),
			icon: "copy-outline",
			onPress: () => copyText(text),
		})
	}
	if (isOwn && !message.pendingWrite && !isReadOnly) {
		actions.push({
			label: t("conversations.thread.delete"),
			icon: "trash-outline",
			destructive: true,
			onPress: deleteMessage,
		})
	}
	if (!isOwn) actions.push(reportAction)
	if (!isOwn && sender.firstName) actions.push(blockAction)

	return (
		<ActionSheet
			visible
			title={upperFirst(formatShortDateTime(message.sentAt))}
			actions={actions}
			onClose={onClose}
		/>
	)
}
