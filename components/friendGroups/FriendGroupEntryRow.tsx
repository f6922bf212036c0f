import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import { formatChildNames } from "@/helpers/friendGroups"
import { useEntities } from "@/hooks/useEntities"
import { useRoster } from "@/hooks/useRoster"

interface FriendGroupEntryRowProps {
	classId: string
}

/** Opens a class's friend groups, and names the children in the user's own group. */
export function FriendGroupEntryRow({ classId }: FriendGroupEntryRowProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const round = useEntities("friendGroupRound", classId)?.at(-1)
	const classChildren = useRoster(classId)?.map(({ child }) => child) ?? []
	const ownGroup = round?.groups.find(({ conversationId }) => conversationId)

	return (
		<ListItem
			title={t("friendGroups.title")}
			subtitle={ownGroup && formatChildNames(classChildren, ownGroup.childIds)}
			subtitleLines={1}
			leading={<IconTile icon="happy" tone="success" />}
			onPress={() => navigation.navigate("FriendGroups", { classId, roundId: round?.id })}
		/>
	)
}
