import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { useCopyDraftAction } from "@/hooks/useCopyDraftAction"
import type { ConversationEntity } from "@/types/api"

const MESSAGE_KEYS = {
	class: "conversations.thread.pastClass",
	direct: "conversations.thread.deletedAccount",
	group: "comments.readOnly",
} as const

interface ReadOnlyNoticeProps {
	conversation: ConversationEntity
}

export function ReadOnlyNotice({ conversation: { id, kind } }: ReadOnlyNoticeProps) {
	const { t } = useTranslation()
	const copyAction = useCopyDraftAction(id)

	return <Notice icon="lock-closed" message={t(MESSAGE_KEYS[kind])} action={copyAction} />
}
