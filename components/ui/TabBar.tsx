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
			{state.routes.map((route, index) => (
				<TabBarItem
					key={route.key}
					route={route}
					navigation={navigation}
					options={descriptors[route.key]?.options ?? {}}
					focused={index === state.index}
				/>
			))}
		</View>
	)
}
