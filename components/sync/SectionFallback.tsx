import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { SkeletonList } from "@/components/ui/SkeletonList"
import { useScreenReaderMessage } from "@/hooks/useScreenReaderMessage"

interface SectionFallbackProps {
	errorMessage: string | null
	rowCount: number
	onRetry: () => void
}

/** Replaces a section's card while its data is loading or after that has failed. */
export function SectionFallback({ errorMessage, rowCount, onRetry }: SectionFallbackProps) {
	const { t } = useTranslation()
	useScreenReaderMessage(errorMessage)
	if (!errorMessage) return <SkeletonList count={rowCount} />

	return (
		<Card className="items-start pb-1">
			<AppText variant="caption" color="muted">
				{errorMessage}
			</AppText>
			<Button variant="text" small icon="refresh" label={t("common.retry")} onPress={onRetry} />
		</Card>
	)
}
