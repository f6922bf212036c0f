import { useNavigation } from "@react-navigation/native"
import { uniq } from "es-toolkit"
import { useTranslation } from "react-i18next"
import type { PlacementItemProps } from "@/components/children/placements/types"
import { Avatar } from "@/components/ui/Avatar"
import { EmptyState } from "@/components/ui/EmptyState"
import { IconTile } from "@/components/ui/IconTile"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { formatNames, getFullName } from "@/helpers/names"
import { formatClassAndSchool } from "@/helpers/placements"

interface AwaitingApprovalStateProps {
	pendingItems: PlacementItemProps[]
}

export function AwaitingApprovalState({ pendingItems }: AwaitingApprovalStateProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const className = formatNames(
		uniq(pendingItems.map(({ placement }) => placement.schoolClass.label)),
	)

	return (
		<EmptyState
			illustration="hourglass"
			title={t("classList.locked.request.title")}
			message={t("classList.locked.request.message", { className })}
		>
			<ListCard className="mt-3 self-stretch">
				{pendingItems.map(({ placement, child }) => (
					<ListItem
						key={placement.id}
						title={getFullName(child)}
						subtitle={formatClassAndSchool(placement.schoolClass)}
						leading={<Avatar name={child.firstName} tone={child.tone} />}
						onPress={() => navigation.navigate("ChildDetail", { childId: child.id })}
					/>
				))}
				<ListItem
					title={t("children.received.addAnother")}
					titleColor="primary"
					leading={<IconTile round icon="add" />}
					showChevron={false}
					onPress={() => navigation.navigate("AddChild")}
				/>
			</ListCard>
		</EmptyState>
	)
}
