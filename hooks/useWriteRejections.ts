import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { useConfirm } from "@/contexts/ConfirmContext"
import { useSession } from "@/contexts/SessionContext"
import { getErrorMessage, showErrorToast } from "@/services/api/errors"
import { copyText } from "@/services/device/clipboard"
import type { WriteRejection } from "@/services/queue/writeQueue"

/** Shows why the server rejected a queued write. */
export function useWriteRejections(): void {
	const { t } = useTranslation()
	const { queue } = useSession()
	const confirm = useConfirm()

	const handleRejection = useEffectEvent(async ({ error, draft }: WriteRejection) => {
		// After a 403, the user may be unable to open the screen that shows `draft`.
		if (error.status !== 403 || !draft) return showErrorToast(error)

		const shouldCopy = await confirm({
			title: t("sync.failed"),
			message: getErrorMessage(error),
			confirmLabel: t("conversations.thread.copy"),
			cancelLabel: t("common.close"),
			destructive: false,
		})
		if (shouldCopy) await copyText(draft)
	})

	useEffect(
		() => queue.rejections.subscribe((rejection) => void handleRejection(rejection)),
		[queue],
	)
}
