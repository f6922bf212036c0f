import { useState, type ReactElement } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"
import { useColors } from "@/contexts/ThemeContext"

/** Returns a list's `refreshControl`, which spins until `onRefresh` settles. */
export function useRefreshControl(
	onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
	const colors = useColors()
	const [isRefreshing, setIsRefreshing] = useState(false)
	if (!onRefresh) return undefined

	const handleRefresh = () => {
		setIsRefreshing(true)
		void onRefresh().finally(() => setIsRefreshing(false))
	}

	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			tintColor={colors.primary}
			colors={[colors.primary]}
			progressBackgroundColor={colors.surface}
		/>
	)
}
