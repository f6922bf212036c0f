import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PlacementDecisionRow } from "@/components/children/approvals/PlacementDecisionRow"
import { UndoableApprovals } from "@/components/children/approvals/UndoableApprovals"
import { VerifiedNameTag } from "@/components/children/VerifiedNameTag"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { EmptyState } from "@/components/ui/EmptyState"
import { ListCard } from "@/components/ui/ListCard"
import { Notice } from "@/components/ui/Notice"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSession } from "@/contexts/SessionContext"
import { usePendingRequests } from "@/hooks/usePendingRequests"

export function PlacementRequestsScreen() {
	const { t } = useTranslation()
	const { refresh } = useSession()
	const requests = usePendingRequests()

	return (
		<Screen
			header={<ScreenHeader title={t("classInvite.requests.title")} />}
			banner={<OfflineNotice variant="strip" />}
		>
			<ScrollContent onRefresh={refresh}>
				{requests?.length ? (
					<>
						<Notice message={t("children.request.advice")} />
						<ListCard>
							{requests.map(({ request, schoolClass }) => (
								<PlacementDecisionRow
									key={request.id}
									request={request}
									schoolClass={schoolClass}
								/>
							))}
						</ListCard>
						<View className="items-center">
							<VerifiedNameTag />
						</View>
					</>
				) : (
					<FirstLoadFallback isReading={!requests}>
						<EmptyState illustration="people" title={t("classInvite.requests.emptyTitle")} />
					</FirstLoadFallback>
				)}
				<UndoableApprovals />
			</ScrollContent>
		</Screen>
	)
}
