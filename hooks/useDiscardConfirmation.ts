import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { useConfirm } from "@/contexts/ConfirmContext"

/** Asks before the screen closes while it `hasUnsavedChanges`. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const confirm = useConfirm()

	usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
		const isConfirmed = await confirm({
			title: t("unsavedChanges.title"),
			message: t("unsavedChanges.message"),
			confirmLabel: t("unsavedChanges.discard"),
		})
		if (isConfirmed) navigation.dispatch(action)
	})
}
