import type { ReactNode, Ref } from "react"
import { ScrollView } from "react-native"
import { useRefreshControl } from "@/hooks/useRefreshControl"

interface ScrollContentProps {
	/** Enables pull-to-refresh. */
	onRefresh?: () => Promise<unknown>
	ref?: Ref<ScrollView>
	children: ReactNode
}

export function ScrollContent({ onRefresh, ref, children }: ScrollContentProps) {
	const refreshControl = useRefreshControl(onRefresh)

	return (
		<ScrollView
			ref={ref}
			refreshControl={refreshControl}
			keyboardShouldPersistTaps="handled"
			className="flex-1"
			contentContainerClassName="grow gap-3 p-4"
		>
			{children}
		</ScrollView>
	)
}
