import { useTranslation } from "react-i18next"
import type { SheetAction } from "@/components/ui/ActionSheet"
import { getFirstName } from "@/helpers/names"
import { showToast } from "@/lib/toast"
import type { Person } from "@/types/api"
import { useBlockedUserIds } from "./useBlockedUserIds"
import { useConfirmedMutation } from "./useConfirmedMutation"

/** Returns the action that blocks `person`, or the one that unblocks them if they are blocked. */
export function useBlockAction(person: Person): SheetAction {
	const { t } = useTranslation()
	const isBlocked = useBlockedUserIds().has(person.id)
	const name = getFirstName(person)
	const params = { path: { user_id: person.id } }

	const { mutate: block } = useConfirmedMutation(
		{
			title: t("safety.block.title", { name }),
			message: t("safety.block.message", { name }),
			confirmLabel: t("safety.block.confirm"),
		},
		(api) => api.PUT("/blocks/{user_id}", { params }),
		{ onSuccess: () => showToast(t("safety.block.done", { name }), "success") },
	)
	const { mutate: unblock } = useConfirmedMutation(
		{
			title: t("safety.unblock.title", { name }),
			message: t("safety.unblock.message", { name }),
			confirmLabel: t("safety.unblock.confirm"),
			destructive: false,
		},
		(api) => api.DELETE("/blocks/{user_id}", { params }),
		{
			removedEntity: { type: "block", id: person.id },
			onSuccess: () => showToast(t("safety.unblock.done", { name }), "success"),
		},
	)

	if (isBlocked) {
		return { label: t("safety.unblock.action"), icon: "lock-open-outline", onPress: unblock }
	}
	return {
		label: t("safety.block.action", { name }),
		icon: "ban-outline",
		destructive: true,
		onPress: block,
	}
}
