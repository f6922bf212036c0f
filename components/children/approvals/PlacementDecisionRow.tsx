import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import type { PendingRequest } from "@/hooks/usePendingRequests"
import { usePlacementDecision } from "@/hooks/usePlacementDecision"
import { ActionItem } from "../ActionItem"

export function PlacementDecisionRow({ request, schoolClass }: PendingRequest) {
	const { t } = useTranslation()
	const decision = usePlacementDecision({ request, schoolClass })
	const name = request.requesterVerifiedName

	return (
		<ActionItem icon="person-add" tone="warning" title={name} subtitle={decision.description}>
			<Button
				small
				icon="checkmark"
				aria-label={t("classInvite.requests.approveLabel", { name })}
				{...decision.approveButton}
			/>
			<Button
				small
				variant="secondary"
				aria-label={t("classInvite.requests.rejectLabel", { name })}
				{...decision.rejectButton}
			/>
		</ActionItem>
	)
}
