import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import type { PendingRequest } from "@/hooks/usePendingRequests"
import { usePlacementDecision } from "@/hooks/usePlacementDecision"
import { VerifiedPerson } from "../VerifiedPerson"

export function PlacementDecisionForm({ request, schoolClass }: PendingRequest) {
	const { t } = useTranslation()
	const decision = usePlacementDecision({ request, schoolClass })

	return (
		<View className="gap-3">
			<VerifiedPerson
				verifiedName={request.requesterVerifiedName}
				description={decision.description}
			/>
			<Notice message={t("children.request.advice")} />
			<OfflineNotice />
			<Button icon="checkmark" {...decision.approveButton} />
			<Button variant="secondary" {...decision.rejectButton} />
		</View>
	)
}
