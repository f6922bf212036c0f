import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { useTextDraft } from "@/hooks/useStoredValue"
import { copyText } from "@/services/device/clipboard"
import type { ConversationEntity } from "@/types/api"

interface ReadOnlyNoticeProps {
	conversation: ConversationEntity
}

export function ReadOnlyNotice({ conversation: { id, kind } }: ReadOnlyNoticeProps) {
	const { t } = useTranslation()
	// Messages that were queued before the conversation became read-only come back as a draft.
	const [draft] = useTextDraft(id)
	const copyAction = { label: t("conversations.thread.copyDraft"), onPress: () => copyText(draft) }

	return (
		<Notice
			icon="lock-closed"
			message={t(`conversations.thread.${kind === "class" ? "pastClass" : "deletedAccount"}`)}
			action={draft ? copyAction : undefined}
		/>
	)
}
