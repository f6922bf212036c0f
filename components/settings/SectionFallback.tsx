import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { SkeletonList } from "@/components/ui/SkeletonList"

interface SectionFallbackProps {
	errorMessage: string | null
	rowCount: number
	onRetry: () => void
}

/** Replaces a section's card while its data is loading or after that has failed. */
export function SectionFallback({ errorMessage, rowCount, onRetry }: SectionFallbackProps) {
	const { t } = useTranslation()
	if (!errorMessage) return <SkeletonList count={rowCount} />

	return (
		<Notice
			tone="danger"
			icon="alert-circle"
			message={errorMessage}
			action={{ label: t("common.retry"), onPress: onRetry }}
		/>
	)
}
