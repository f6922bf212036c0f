import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ErrorState } from "@/components/ui/ErrorState"
import { SkeletonList } from "@/components/ui/SkeletonList"
import { useSyncStatus } from "@/hooks/useSyncStatus"

interface FirstLoadFallbackProps {
	/** True while the screen's own database query has no result. */
	isReading: boolean
	skeleton?: "rows" | "cards"
	/** The empty state. */
	children: ReactNode
}

/** For a screen with nothing to show: a skeleton or an error, until it is known to be empty. */
export function FirstLoadFallback({ isReading, skeleton, children }: FirstLoadFallbackProps) {
	const { t } = useTranslation()
	const { isFirstLoad, errorMessage, refresh } = useSyncStatus()

	if (isFirstLoad && errorMessage) return <ErrorState message={errorMessage} onRetry={refresh} />
	if (isFirstLoad) return <SkeletonList variant={skeleton} />
	// A read takes less time than drawing a skeleton, which would only flash.
	if (isReading) {
		return <View accessible role="progressbar" aria-label={t("common.loading")} className="grow" />
	}
	return children
}
