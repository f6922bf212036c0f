import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { use } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

/** Returns the screen's bottom safe area inset, which is 0 above the tab bar. */
export function useBottomInset(): number {
	const insets = useSafeAreaInsets()
	const hasTabBar = use(BottomTabBarHeightContext) !== undefined
	return hasTabBar ? 0 : insets.bottom
}
