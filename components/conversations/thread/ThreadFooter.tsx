import { useTranslation } from "react-i18next"
import { MessageComposer, type ComposerContent } from "@/components/composer/MessageComposer"
import { useEnqueue } from "@/hooks/useEnqueue"
import { useNameDisclosure } from "@/hooks/useNameDisclosure"
import type { ConversationEntity } from "@/types/api"
import { ReadOnlyNotice } from "./ReadOnlyNotice"

interface ThreadFooterProps {
	conversation: ConversationEntity
	onSend: () => void
}

export function ThreadFooter({ conversation, onSend }: ThreadFooterProps) {
	const { t } = useTranslation()
	const enqueue = useEnqueue()
	const confirmDisclosure = useNameDisclosure()
	const { id, classId } = conversation

	async function handleSend(content: ComposerContent): Promise<boolean> {
		if (!(await confirmDisclosure({ classIds: classId ? [classId] : [] }))) return false
		onSend()
		return enqueue({ kind: "message", conversationId: id, ...content })
	}

	if (conversation.isReadOnly) return <ReadOnlyNotice conversation={conversation} />
	return (
		<MessageComposer
			draftId={id}
			placeholder={t("conversations.thread.placeholder")}
			onSend={handleSend}
		/>
	)
}
