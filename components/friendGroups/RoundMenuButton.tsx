import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import type { SheetAction } from "@/components/ui/ActionSheet"
import { MenuButton } from "@/components/ui/MenuButton"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import type { FriendGroupRoundEntity } from "@/types/api"

interface RoundMenuButtonProps {
	round: FriendGroupRoundEntity
}

export function RoundMenuButton({ round }: RoundMenuButtonProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { classId, id: roundId } = round
	const { mutate: deleteRound } = useConfirmedMutation(
		{
			title: t("friendGroups.deleteTitle"),
			message: t("friendGroups.deleteMessage"),
			confirmLabel: t("common.delete"),
		},
		(api) =>
			api.DELETE("/friend-group-rounds/{round_id}", { params: { path: { round_id: roundId } } }),
		{ removedEntity: round, onSuccess: () => navigation.isFocused() && navigation.goBack() },
	)

	const createAction: SheetAction = {
		label: t("friendGroups.createNext"),
		icon: "shuffle",
		onPress: () => navigation.navigate("FriendGroupEditor", { classId }),
	}
	const editorActions: SheetAction[] = [
		{
			label: t("friendGroups.edit"),
			icon: "create-outline",
			onPress: () => navigation.navigate("FriendGroupEditor", { classId, roundId }),
		},
		createAction,
		{
			label: t("friendGroups.delete"),
			icon: "trash-outline",
			destructive: true,
			onPress: deleteRound,
		},
	]

	return <MenuButton actions={round.canEdit ? editorActions : [createAction]} />
}
