import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { useCopyDraftAction } from "@/hooks/useCopyDraftAction"
import type { ConversationEntity } from "@/types/api"

interface ReadOnlyNoticeProps {
	conversation: ConversationEntity
}

export function ReadOnlyNotice({ conversation: { id, kind } }: ReadOnlyNoticeProps) {
	const { t } = useTranslation()
	const copyAction = useCopyDraftAction(id)

	return (
		<Notice
			icon="lock-closed"
			message={t(`conversations.thread.${kind === "direct" ? "deletedAccount" : "pastClass"}`)}
			action={copyAction}
		/>
	)
}
