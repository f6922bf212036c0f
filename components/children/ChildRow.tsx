import { useTranslation } from "react-i18next"
import { Avatar } from "@/components/ui/Avatar"
import { ListItem } from "@/components/ui/ListItem"
import { Tag } from "@/components/ui/Tag"
import { getFullName } from "@/helpers/names"
import { formatClassAndSchool, getPlacementState } from "@/helpers/placements"
import type { OwnChild } from "@/hooks/useOwnChildren"
import type { PlacementEntity } from "@/types/api"

interface ChildRowProps {
	child: OwnChild
	placements: PlacementEntity[]
	onPress: () => void
}

export function ChildRow({ child, placements, onPress }: ChildRowProps) {
	const { t } = useTranslation()
	const placementLines = placements.flatMap((placement) => {
		const state = getPlacementState(placement)
		if (state === "past") return []
		if (state === "active") return formatClassAndSchool(placement.schoolClass)
		return `${placement.schoolClass.label} · ${t(`children.state.${state}`)}`
	})

	return (
		<ListItem
			title={getFullName(child)}
			subtitle={placementLines.join("\n") || t("children.noClass")}
			leading={<Avatar name={child.firstName} tone={child.tone} size={52} />}
			showChevron
			onPress={onPress}
		>
			{child.hidden && <Tag icon="eye-off" label={t("children.hide.tag")} />}
		</ListItem>
	)
}
