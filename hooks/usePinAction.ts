import { useTranslation } from "react-i18next"
import type { SheetAction } from "@/components/ui/ActionSheet"
import { useMutation } from "./useMutation"

export function usePinAction(announcementId: string, isPinned: boolean): SheetAction {
	const { t } = useTranslation()
	const { mutate } = useMutation((api) =>
		api.PUT("/announcements/{announcement_id}/pin", {
			params: { path: { announcement_id: announcementId } },
			body: { isPinned: !isPinned },
		}),
	)

	return {
		label: isPinned ? t("announcements.unpin") : t("announcements.pin"),
		icon: "pin-outline",
		onPress: () => void mutate(),
	}
}
