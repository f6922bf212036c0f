import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs"
import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { useColors } from "@/contexts/ThemeContext"
import { AppText } from "./AppText"
import { CountBadge } from "./CountBadge"

interface TabBarItemProps {
	options: BottomTabNavigationOptions
	focused: boolean
	onPress: () => void
}

export function TabBarItem({ options, focused, onPress }: TabBarItemProps) {
	const { t } = useTranslation()
	const colors = useColors()
	const label = options.title
	const count = Number(options.tabBarBadge ?? 0)
	const iconColor = focused ? colors["on-primary"] : colors.muted

	return (
		<Pressable
			role="tab"
			aria-selected={focused}
			aria-label={count > 0 ? t("common.labelWithCount", { label, count }) : label}
			onPress={onPress}
			className="flex-1 items-center pt-1.5 active:opacity-70"
		>
			<View
				className={clsx(
					"h-[42px] w-[42px] items-center justify-center rounded-full",
					focused ? "bg-primary" : "bg-surface",
				)}
			>
				<View aria-hidden>{options.tabBarIcon?.({ focused, color: iconColor, size: 23 })}</View>
				{count > 0 && (
					<View className="absolute -end-2 -top-0.5 rounded-full bg-surface p-0.5">
						<CountBadge count={count} />
					</View>
				)}
			</View>
			<AppText
				variant={focused ? "smallStrong" : "small"}
				color={focused ? "primary" : "muted"}
				numberOfLines={1}
				adjustsFontSizeToFit
				maxFontSizeMultiplier={1.2}
			>
				{label}
			</AppText>
		</Pressable>
	)
}
