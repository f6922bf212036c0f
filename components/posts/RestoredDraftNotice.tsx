import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { useConfirm } from "@/contexts/ConfirmContext"

interface RestoredDraftNoticeProps {
	/** Called after the user has confirmed. */
	onDiscard: () => void
}

export function RestoredDraftNotice({ onDiscard }: RestoredDraftNoticeProps) {
	const { t } = useTranslation()
	const confirm = useConfirm()

	async function handleDiscard() {
		const isConfirmed = await confirm({
			title: t("posts.discardTitle"),
			message: t("posts.discardMessage"),
			confirmLabel: t("posts.discardConfirm"),
		})
		if (isConfirmed) onDiscard()
	}

	return (
		<Notice
			icon="document-text"
			message={t("posts.draftRestored")}
			action={{ label: t("posts.discardDraft"), onPress: handleDiscard }}
		/>
	)
}
