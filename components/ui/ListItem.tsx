import { clsx } from "clsx"
import type { ReactNode } from "react"
import { Pressable, View, type AccessibilityProps } from "react-native"
import type { ColorName } from "@/helpers/theme"
import { AppText } from "./AppText"
import { Icon } from "./Icon"

const ROW_CLASSES = "min-h-[52px] flex-row items-center gap-3 py-3"

interface ListItemProps extends AccessibilityProps {
	title: string
	titleColor?: ColorName
	subtitle?: string
	/** Truncates the subtitle to this number of lines. */
	subtitleLines?: number
	/** The current value of a setting, shown at the end of the row. */
	value?: string
	leading?: ReactNode
	/** Defaults to true for a pressable row without children. */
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
	leading,
	disabled = false,
	onPress,
	children,
	showChevron = !!onPress && !children,
	...accessibilityProps
}: ListItemProps) {
	const content = (
		<>
			{leading}
			<View className="flex-1">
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
				<AppText variant="caption" color="muted" className="max-w-[40%]">
					{value}
				</AppText>
			)}
			{!!children && <View className="max-w-[50%] flex-row items-center gap-2">{children}</View>}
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
