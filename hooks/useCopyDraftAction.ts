import { useTranslation } from "react-i18next"
import type { ButtonAction } from "@/components/ui/Button"
import { copyText } from "@/services/device/clipboard"
import { useTextDraft } from "./useStoredValue"

/** For a screen without a composer, whose draft can hold rejected text. Undefined without a draft. */
export function useCopyDraftAction(draftId: string): ButtonAction | undefined {
	const { t } = useTranslation()
	const [draft] = useTextDraft(draftId)
	if (!draft) return undefined
	return { label: t("conversations.thread.copyDraft"), onPress: () => copyText(draft) }
}
