import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Icon, type IconName } from "@/components/ui/Icon"
import type { ColorName } from "@/helpers/theme"

interface IconTextProps {
	icon: IconName
	iconColor?: ColorName
	text: string
}

export function IconText({ icon, iconColor = "muted", text }: IconTextProps) {
	return (
		<View className="flex-row gap-2.5">
			<View className="pt-px">
				<Icon name={icon} size={20} color={iconColor} />
			</View>
			<AppText className="min-w-0 flex-1">{text}</AppText>
		</View>
	)
}
