import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/EmptyState"

interface PendingPlacementStateProps {
	childName: string
	classLabel: string
}

export function PendingPlacementState({ childName, classLabel }: PendingPlacementStateProps) {
	const { t } = useTranslation()

	return (
		<EmptyState
			illustration="hourglass"
			title={t("children.placement.pendingTitle", { childName })}
			message={t("children.result.pendingMessage", { className: classLabel })}
		/>
	)
}
