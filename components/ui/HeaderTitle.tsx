import { clsx } from "clsx"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { MAX_FIXED_FONT_SCALE } from "@/helpers/theme"
import { useCompactLayout } from "@/hooks/useCompactLayout"
import { AppText } from "./AppText"
import { Icon } from "./Icon"

const ROW_CLASSES = "min-h-11 flex-1 flex-row items-center gap-2.5"

export interface HeaderTitleProps {
	title?: string
	subtitle?: string
	/** An avatar before the title. */
	leading?: ReactNode
	large: boolean
	/** Turns the title into a switcher with a chevron. */
	onTitlePress?: () => void
}

export function HeaderTitle({ title, subtitle, leading, large, onTitlePress }: HeaderTitleProps) {
	const { isNarrow } = useCompactLayout()
	const content = (
		<>
			{!isNarrow && leading}
			<View className="flex-1">
				<View className="flex-row items-center gap-1">
					{!!title && (
						<AppText
							role="heading"
							maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
							variant={large ? "largeTitle" : "heading"}
							numberOfLines={subtitle ? 1 : 2}
							className="shrink"
						>
							{title}
						</AppText>
					)}
					{onTitlePress && <Icon name="chevron-down" size={16} color="muted" />}
				</View>
				{!!subtitle && (
					<AppText
						maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
						variant="caption"
						color="muted"
						numberOfLines={1}
						className="-mt-px"
					>
						{subtitle}
					</AppText>
				)}
			</View>
		</>
	)

	if (!onTitlePress) return <View className={ROW_CLASSES}>{content}</View>

	return (
		<Pressable
			role="button"
			onPress={onTitlePress}
			className={clsx(ROW_CLASSES, "active:opacity-60")}
		>
			{content}
		</Pressable>
	)
}
