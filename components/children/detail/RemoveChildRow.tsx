import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { formatNames, getFullName } from "@/helpers/names"
import { hasRedundantClassAccess } from "@/helpers/placements"
import { useCoGuardians } from "@/hooks/useCoGuardians"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useEntities } from "@/hooks/useEntities"
import type { ChildEntity } from "@/types/api"
import { ActionRow } from "./ActionRow"

const ACTIONS = {
	delete: { path: "/children/{child_id}", icon: "trash-outline" },
	removeSelf: { path: "/children/{child_id}/guardians/me", icon: "person-remove-outline" },
} as const

interface RemoveChildRowProps {
	child: ChildEntity
}

/** Deletes a child who has no other guardian. Otherwise it ends only the user's guardianship. */
export function RemoveChildRow({ child }: RemoveChildRowProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const names = formatNames(useCoGuardians(child).map(getFullName))
	const childName = child.firstName
	const action = child.guardianIds.length > 1 ? "removeSelf" : "delete"
	const { path, icon } = ACTIONS[action]
	const placements = useEntities("placement") ?? []
	const keepsClass = action === "delete" && hasRedundantClassAccess(child.id, placements)

	const { mutate, isMutating } = useConfirmedMutation(
		{
			title: t(`children.detail.${action}Title`, { childName }),
			message: keepsClass
				? t("children.detail.deleteKeepsClassMessage")
				: t(`children.detail.${action}Message`, { childName, names }),
			confirmLabel: t(`children.detail.${action}Confirm`),
		},
		(api) => api.DELETE(path, { params: { path: { child_id: child.id } } }),
		{ removedEntity: { type: "child", id: child.id }, onSuccess: () => navigation.goBack() },
	)

	return (
		<ActionRow
			destructive
			icon={icon}
			label={t(`children.detail.${action}`, { childName })}
			loading={isMutating}
			onPress={mutate}
		/>
	)
}
