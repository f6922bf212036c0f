import { BottomSheet } from "./BottomSheet"
import { Icon, type IconName } from "./Icon"
import { ListItem } from "./ListItem"

export interface SheetAction {
	label: string
	icon: IconName
	destructive?: boolean
	onPress: () => void
}

interface ActionSheetProps {
	visible: boolean
	title?: string
	actions: SheetAction[]
	/** Also called before the chosen action's `onPress`. */
	onClose: () => void
}

export function ActionSheet({ visible, title, actions, onClose }: ActionSheetProps) {
	function handleSelect(action: SheetAction) {
		onClose()
		action.onPress()
	}

	return (
		<BottomSheet visible={visible} title={title} onClose={onClose}>
			{actions.map((action) => (
				<ListItem
					key={action.label}
					title={action.label}
					titleColor={action.destructive ? "danger" : "foreground"}
					leading={
						<Icon name={action.icon} size={22} color={action.destructive ? "danger" : "muted"} />
					}
					showChevron={false}
					onPress={() => handleSelect(action)}
				/>
			))}
		</BottomSheet>
	)
}
