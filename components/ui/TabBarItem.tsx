import type { BottomTabBarProps, BottomTabNavigationOptions } from "@react-navigation/bottom-tabs"
import type { Route } from "@react-navigation/native"
import { clsx } from "clsx"
import { isEqual } from "es-toolkit"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { useColors } from "@/contexts/ThemeContext"
import { AppText } from "./AppText"
import { CountBadge } from "./CountBadge"

interface TabBarItemProps {
	route: Route<string>
	navigation: BottomTabBarProps["navigation"]
	options: BottomTabNavigationOptions
	focused: boolean
}

export const TabBarItem = memo(function TabBarItem({
	route,
	navigation,
	options,
	focused,
}: TabBarItemProps) {
	const { t } = useTranslation()
	const colors = useColors()
	const label = options.title
	const count = Number(options.tabBarBadge ?? 0)
	const iconColor = focused ? colors["on-primary"] : colors.muted

	function handlePress() {
		const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
		if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params)
	}

	return (
		<Pressable
			role="tab"
			aria-selected={focused}
			aria-label={count > 0 ? t("common.labelWithCount", { label, count }) : label}
			onPress={handlePress}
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
}, isEqual)
