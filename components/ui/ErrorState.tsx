import { useTranslation } from "react-i18next"
import { useScreenReaderMessage } from "@/hooks/useScreenReaderMessage"
import { EmptyState } from "./EmptyState"

interface ErrorStateProps {
	title?: string
	message: string
	onRetry: () => void
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
	const { t } = useTranslation()
	useScreenReaderMessage(message)

	return (
		<EmptyState
			illustration="error"
			title={title ?? t("common.errorTitle")}
			message={message}
			action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
		/>
	)
}
