import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import useSWR from "swr"
import { UnsentTextNotice } from "@/components/composer/UnsentTextNotice"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { EmptyState } from "@/components/ui/EmptyState"
import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SkeletonList } from "@/components/ui/SkeletonList"
import { useSyncStatus } from "@/hooks/useSyncStatus"

interface ConversationFallbackProps {
	conversationId: string
	isReading: boolean
}

/** Replaces a screen whose conversation is not stored. */
export function ConversationFallback({ conversationId, isReading }: ConversationFallbackProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { errorMessage, refresh } = useSyncStatus()
	// A notification can open a new conversation before sync has delivered it.
	const { isValidating: isSyncing } = useSWR(isReading ? null : "missingConversation", refresh)

	return (
		<Screen header={<ScreenHeader />} banner={<SyncBanner />}>
			<ScrollContent>
				{isSyncing ? (
					<SkeletonList />
				) : (
					<FirstLoadFallback isReading={isReading}>
						<UnsentTextNotice draftId={conversationId} />
						{errorMessage ? (
							<ErrorState message={errorMessage} onRetry={refresh} />
						) : (
							<EmptyState
								illustration="locked"
								title={t("conversations.missingTitle")}
								message={t("conversations.missingMessage")}
								action={{ label: t("common.back"), onPress: () => navigation.goBack() }}
							/>
						)}
					</FirstLoadFallback>
				)}
			</ScrollContent>
		</Screen>
	)
}
