import type { ReactNode } from "react"
import { ErrorState } from "@/components/ui/ErrorState"
import { SkeletonList } from "@/components/ui/SkeletonList"
import { useSyncStatus } from "@/hooks/useSyncStatus"

interface FirstLoadFallbackProps {
	/** True while the screen's own query has no result. */
	isReading: boolean
	skeleton?: "rows" | "cards"
	/** The empty state. */
	children: ReactNode
}

/** For a screen with nothing to show: a skeleton or an error, until it is known to be empty. */
export function FirstLoadFallback({ isReading, skeleton, children }: FirstLoadFallbackProps) {
	const { isFirstLoad, errorMessage, refresh } = useSyncStatus()

	if (isFirstLoad && errorMessage) return <ErrorState message={errorMessage} onRetry={refresh} />
	if (isFirstLoad || isReading) return <SkeletonList variant={skeleton} />
	return children
}
