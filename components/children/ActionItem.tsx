import { Children, type ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import type { IconName } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import type { Tone } from "@/helpers/theme"

interface ActionItemProps {
	icon: IconName
	tone: Tone
	title: string
	subtitle: string
	description?: string
	/** Shown at full width above the buttons. */
	content?: ReactNode
	/** Buttons, which share the width under the row. */
	children: ReactNode
}

export function ActionItem({
	icon,
	tone,
	title,
	subtitle,
	description,
	content,
	children,
}: ActionItemProps) {
	return (
		<View className="pb-3">
			<ListItem title={title} subtitle={subtitle} leading={<IconTile icon={icon} tone={tone} />} />
			{!!description && (
				<AppText variant="caption" color="muted" className="pb-3">
					{description}
				</AppText>
			)}
			{!!content && <View className="pb-2">{content}</View>}
			<View className="flex-row flex-wrap gap-2">
				{Children.map(Children.toArray(children), (button) => (
					<View className="min-w-[45%] max-w-full grow">{button}</View>
				))}
			</View>
		</View>
	)
}
