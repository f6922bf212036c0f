import { useTranslation } from "react-i18next"
import { Avatar } from "@/components/ui/Avatar"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { DividedList } from "@/components/ui/DividedList"
import { IconTile } from "@/components/ui/IconTile"
import type { OwnChild } from "@/hooks/useOwnChildren"

interface ChildFilterSheetProps {
	visible: boolean
	ownChildren: OwnChild[]
	selectedChildId: string | null
	onSelect: (childId: string | null) => void
	onClose: () => void
}

export function ChildFilterSheet({
	visible,
	ownChildren,
	selectedChildId,
	onSelect,
	onClose,
}: ChildFilterSheetProps) {
	const { t } = useTranslation()

	function handleSelect(childId: string | null) {
		onSelect(childId)
		onClose()
	}

	return (
		<BottomSheet visible={visible} onClose={onClose} title={t("home.filterTitle")}>
			<DividedList>
				<ChoiceRow
					title={t("home.allChildren")}
					leading={<IconTile icon="people" round />}
					checked={selectedChildId === null}
					onPress={() => handleSelect(null)}
				/>
				{ownChildren.map((child) => (
					<ChoiceRow
						key={child.id}
						title={child.firstName}
						leading={<Avatar name={child.firstName} tone={child.tone} size={44} />}
						checked={child.id === selectedChildId}
						onPress={() => handleSelect(child.id)}
					/>
				))}
			</DividedList>
		</BottomSheet>
	)
}
