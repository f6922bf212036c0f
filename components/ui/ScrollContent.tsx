import type { ReactNode, Ref } from "react"
import { ScrollView } from "react-native"
import { useRefreshControl } from "@/hooks/useRefreshControl"

interface ScrollContentProps {
	/** Enables pull-to-refresh. */
	onRefresh?: () => Promise<unknown>
	/** Receives the vertical offset in points. */
	onScroll?: (offset: number) => void
	ref?: Ref<ScrollView>
	children: ReactNode
}

export function ScrollContent({ onRefresh, onScroll, ref, children }: ScrollContentProps) {
	const refreshControl = useRefreshControl(onRefresh)

	return (
		<ScrollView
			ref={ref}
			refreshControl={refreshControl}
			onScroll={(event) => onScroll?.(event.nativeEvent.contentOffset.y)}
			scrollEventThrottle={16}
			keyboardShouldPersistTaps="handled"
			className="flex-1"
			contentContainerClassName="grow gap-3 p-4"
		>
			{children}
		</ScrollView>
	)
}
