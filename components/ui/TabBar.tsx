import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { View } from "react-native"
import { TabBarItem } from "./TabBarItem"

/** Reads `title`, `tabBarIcon` and `tabBarBadge` from each tab's options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
	return (
		<View
			role="tablist"
			className="flex-row border-t border-border bg-surface px-1.5"
			style={{ paddingBottom: Math.max(insets.bottom, 6) }}
		>
			{state.routes.map((route, index) => {
				const isFocused = index === state.index

				function handlePress() {
					const event = navigation.emit({
						type: "tabPress",
						target: route.key,
						canPreventDefault: true,
					})
					if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params)
				}

				return (
					<TabBarItem
						key={route.key}
						options={descriptors[route.key]?.options ?? {}}
						focused={isFocused}
						onPress={handlePress}
					/>
				)
			})}
		</View>
	)
}
