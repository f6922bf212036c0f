import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { useCopyDraftAction } from "@/hooks/useCopyDraftAction"

interface UnsentTextNoticeProps {
	/** The id of a conversation or post that is no longer stored. */
	draftId: string
}

export function UnsentTextNotice({ draftId }: UnsentTextNoticeProps) {
	const { t } = useTranslation()
	const copyAction = useCopyDraftAction(draftId)
	if (!copyAction) return null
	return <Notice icon="alert-circle" message={t("sync.failed")} action={copyAction} />
}
