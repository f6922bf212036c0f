import { View } from "react-native"
import { Spinner } from "@/components/ui/Spinner"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useSyncStatus } from "@/hooks/useSyncStatus"

/** Floats over the content below it, so that nothing moves when it appears. */
export function SlowSyncSpinner() {
	const { isSlow, isFirstLoad } = useSyncStatus()
	const isOnline = useIsOnline()
	// The first load shows a skeleton instead.
	if (!isSlow || isFirstLoad || !isOnline) return null

	return (
		<View className="pointer-events-none z-10 items-center">
			<View className="absolute top-2 rounded-full border border-border bg-surface p-2">
				<Spinner />
			</View>
		</View>
	)
}
