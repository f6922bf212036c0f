import { useNavigation } from "@react-navigation/native"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { formatMatterByline } from "@/helpers/council"
import type { CouncilMatterEntity } from "@/types/api"
import { MatterStatusTag } from "./MatterStatusTag"

interface MatterListItemProps {
	matter: CouncilMatterEntity
}

export function MatterListItem({ matter }: MatterListItemProps) {
	const navigation = useNavigation()
	const summary = (matter.status === "closed" && matter.decision) || matter.description

	return (
		<Card
			className="mt-3 gap-2"
			onPress={() => navigation.navigate("CouncilMatter", { matterId: matter.id })}
		>
			<View className="flex-row items-center justify-between">
				<MatterStatusTag status={matter.status} />
				<Icon name="chevron-forward" size={18} color="muted" />
			</View>
			<View>
				<AppText variant="heading" numberOfLines={3}>
					{matter.title}
				</AppText>
				{!!summary && (
					<AppText color="muted" numberOfLines={3}>
						{summary}
					</AppText>
				)}
			</View>
			<AppText variant="caption" color="muted">
				{formatMatterByline(matter)}
			</AppText>
		</Card>
	)
}
