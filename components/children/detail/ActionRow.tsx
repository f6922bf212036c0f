import { View } from "react-native"
import { Icon, type IconName } from "@/components/ui/Icon"
import { ListItem } from "@/components/ui/ListItem"
import { Spinner } from "@/components/ui/Spinner"

interface ActionRowProps {
	label: string
	icon: IconName
	destructive?: boolean
	loading?: boolean
	onPress: () => void
}

export function ActionRow({ label, icon, destructive, loading, onPress }: ActionRowProps) {
	const color = destructive ? "danger" : "primary"

	return (
		<ListItem
			title={label}
			titleColor={destructive ? "danger" : "foreground"}
			leading={
				<View className="w-11 items-center">
					{loading ? <Spinner color={color} /> : <Icon name={icon} size={22} color={color} />}
				</View>
			}
			showChevron={!destructive}
			disabled={loading}
			onPress={onPress}
		/>
	)
}
