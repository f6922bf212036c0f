import { clsx } from "clsx"
import type { ReactNode } from "react"
import { Pressable, useWindowDimensions, View, type AccessibilityProps } from "react-native"
import type { ColorName } from "@/helpers/theme"
import { useIsTextLarge } from "@/hooks/useIsTextLarge"
import { AppText } from "./AppText"
import { Icon } from "./Icon"

const ROW_CLASSES = "min-h-[52px] flex-row items-center gap-3 py-3"
// The value and the children wrap under the title rather than leave it narrower than these.
const MIN_TITLE_WIDTH = 96
const MIN_SUBTITLE_WIDTH = 120

interface ListItemProps extends AccessibilityProps {
	title: string
	titleColor?: ColorName
	subtitle?: ReactNode
	/** Truncates the subtitle to this number of lines. */
	subtitleLines?: number
	/** The current value of a setting, shown at the end of the row. */
	value?: string
	/** Starts the row at every text size. */
	checkMark?: ReactNode
	/** An avatar or icon, which large text displaces. */
	leading?: ReactNode
	/** Ends the row, and never wraps under the title. */
	trailing?: ReactNode
	/** Defaults to true for a pressable row without children or `trailing`. */
	showChevron?: boolean
	disabled?: boolean
	onPress?: () => void
	/** Shown at the end of the row. */
	children?: ReactNode
}

export function ListItem({
	title,
	titleColor,
	subtitle,
	subtitleLines,
	value,
	checkMark,
	leading,
	trailing,
	disabled = false,
	onPress,
	children,
	showChevron = !!onPress && !children && !trailing,
	...accessibilityProps
}: ListItemProps) {
	const { fontScale } = useWindowDimensions()
	const isTextLarge = useIsTextLarge()

	const minTextWidth = subtitle ? MIN_SUBTITLE_WIDTH : MIN_TITLE_WIDTH
	const content = (
		<>
			{checkMark}
			{!isTextLarge && leading}
			<View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
				<View className="shrink grow" style={{ width: minTextWidth * fontScale }}>
					<AppText variant="bodyStrong" color={titleColor}>
						{title}
					</AppText>
					{!!subtitle && (
						<AppText variant="caption" color="muted" numberOfLines={subtitleLines}>
							{subtitle}
						</AppText>
					)}
				</View>
				{!!value && (
					<AppText variant="caption" color="muted" className="max-w-full">
						{value}
					</AppText>
				)}
				{!!children && <View className="max-w-full flex-row items-center gap-2">{children}</View>}
			</View>
			{trailing}
			{showChevron && <Icon name="chevron-forward" size={18} color="muted" />}
		</>
	)

	if (!onPress) {
		return (
			<View className={ROW_CLASSES} {...accessibilityProps}>
				{content}
			</View>
		)
	}

	return (
		<Pressable
			role="button"
			disabled={disabled}
			onPress={() => onPress()}
			className={clsx(ROW_CLASSES, "active:opacity-60", disabled && "opacity-50")}
			{...accessibilityProps}
		>
			{content}
		</Pressable>
	)
}
