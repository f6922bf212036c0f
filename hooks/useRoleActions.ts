import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import { useTranslation } from "react-i18next"
import type { SheetAction } from "@/components/ui/ActionSheet"
import { useConfirm } from "@/contexts/ConfirmContext"
import { useSession } from "@/contexts/SessionContext"
import { getFullName } from "@/helpers/names"
import type { CouncilEntity, CouncilRoleEntity } from "@/types/api"
import { useEntities } from "./useEntities"
import { useClearRole, useGrantRole } from "./useRoleMutations"

/** Returns the changes that the user may make to `role`. */
export function useRoleActions(council: CouncilEntity, role: CouncilRoleEntity): SheetAction[] {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const confirm = useConfirm()
	const { userId } = useSession()
	const { schoolId } = council
	const boardRoles = useEntities("councilRole", schoolId)?.filter((other) => other.role === "board")
	const { mutate: grantRole } = useGrantRole()
	const { mutate: clearRole } = useClearRole(role.id)

	const name = getFullName(role.person)
	const isOwn = role.person.id === userId
	const isOwnBoardSeat = isOwn && role.role === "board"
	const otherSeatKind = role.role === "board" ? "member" : "board"
	const removeLabel = isOwn ? t("council.roles.resign") : t("council.roles.remove")

	async function changeSeat() {
		const isConfirmed = await confirm({
			title: t("council.roles.changeTitle", { name }),
			message: t(`council.roles.explanation.${otherSeatKind}`),
			confirmLabel: t("common.change"),
			destructive: false,
		})
		if (isConfirmed) await grantRole({ schoolId, userId: role.person.id, role: otherSeatKind })
	}

	async function removeRole() {
		const isLastBoardSeat = isOwnBoardSeat && boardRoles?.length === 1
		const isConfirmed = await confirm({
			title: isOwn ? t("council.roles.resignTitle") : t("council.roles.removeTitle", { name }),
			message: isLastBoardSeat
				? t("council.roles.lastSeatMessage")
				: t(`council.roles.removeMessage.${role.role}`),
			confirmLabel: removeLabel,
		})
		if (isConfirmed) await clearRole()
	}

	const canChangeSeat = council.canManageRoles && !isOwn && role.role !== "classContact"
	return compact<SheetAction | false>([
		isOwnBoardSeat && {
			label: t("council.roles.handOver"),
			icon: "swap-horizontal",
			onPress: () => navigation.navigate("BoardHandover", { schoolId, roleId: role.id }),
		},
		canChangeSeat && {
			label: t(`council.roles.changeTo.${otherSeatKind}`),
			icon: "swap-vertical",
			onPress: changeSeat,
		},
		role.canRemove && {
			label: removeLabel,
			icon: "person-remove-outline",
			destructive: true,
			onPress: removeRole,
		},
	])
}
