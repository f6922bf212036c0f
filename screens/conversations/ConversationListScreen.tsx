import { FlashList } from "@shopify/flash-list"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ConversationRow } from "@/components/conversations/list/ConversationRow"
import { NoClassState } from "@/components/posts/NoClassState"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { EmptyState } from "@/components/ui/EmptyState"
import { HeaderButton } from "@/components/ui/HeaderButton"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SearchField } from "@/components/ui/SearchField"
import { useSession } from "@/contexts/SessionContext"
import { buildConversationRows, matchesConversation } from "@/helpers/conversationList"
import { useActiveClasses } from "@/hooks/useActiveClasses"
import { useConversationSummaries } from "@/hooks/useConversations"
import { useDescribeGuardian } from "@/hooks/useDescribeGuardian"
import { useRefreshControl } from "@/hooks/useRefreshControl"
import type { TabScreenProps } from "@/types/navigation"

export function ConversationListScreen({ navigation }: TabScreenProps<"ConversationList">) {
	const { t } = useTranslation()
	const conversations = useConversationSummaries()
	const activeClasses = useActiveClasses() ?? []
	const describeGuardian = useDescribeGuardian()
	const { refresh } = useSession()
	const refreshControl = useRefreshControl(refresh)
	const [query, setQuery] = useState("")

	const hasConversations = !!conversations?.length
	const rows = buildConversationRows(
		conversations?.filter((item) => matchesConversation(item, query, describeGuardian)) ?? [],
		activeClasses.map(({ id }) => id),
	)

	const header = (
		<ScreenHeader
			variant="large"
			title={t("tabs.conversations")}
			actions={
				activeClasses.length > 0 && (
					<HeaderButton
						icon="create-outline"
						label={t("conversations.list.new")}
						aria-label={t("conversations.picker.newTitle")}
						onPress={() => navigation.navigate("NewConversation")}
					/>
				)
			}
		>
			{hasConversations && <SearchField value={query} onChangeText={setQuery} />}
		</ScreenHeader>
	)

	const emptyState = hasConversations ? (
		<EmptyState
			illustration="search"
			title={t("conversations.list.noResultsTitle")}
			message={t("conversations.list.noResultsMessage", { query: query.trim() })}
			action={{
				label: t("search.everythingPlaceholder"),
				icon: "search",
				onPress: () => navigation.navigate("Search", { query }),
			}}
		/>
	) : (
		<NoClassState illustration="messages" />
	)

	return (
		<Screen header={header} banner={<SyncBanner />}>
			{rows.length === 0 ? (
				<ScrollContent onRefresh={refresh}>
					<FirstLoadFallback isReading={!conversations}>{emptyState}</FirstLoadFallback>
				</ScrollContent>
			) : (
				<FlashList
					data={rows}
					keyExtractor={({ conversation }) => conversation.id}
					refreshControl={refreshControl}
					// The list would otherwise scroll along with a row that a new message moves to the top.
					maintainVisibleContentPosition={{ disabled: true }}
					keyboardShouldPersistTaps="handled"
					keyboardDismissMode="on-drag"
					contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
					renderItem={({ item }) => <ConversationRow {...item} />}
				/>
			)}
		</Screen>
	)
}
