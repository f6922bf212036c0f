import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AnnouncementListItem } from "@/components/announcements/AnnouncementListItem"
import { NoClassState } from "@/components/posts/NoClassState"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { EmptyState } from "@/components/ui/EmptyState"
import { FilterChips } from "@/components/ui/FilterChips"
import { HeaderButton } from "@/components/ui/HeaderButton"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSession } from "@/contexts/SessionContext"
import { listAnnouncementFilters } from "@/helpers/announcementFilters"
import { sortAnnouncements } from "@/helpers/announcementOrder"
import { useActiveClasses } from "@/hooks/useActiveClasses"
import { useAnnouncementReadTracking } from "@/hooks/useAnnouncementReadTracking"
import {
	ANNOUNCEMENT_PAGE_SIZE,
	useAnnouncementPerAudience,
	useAnnouncements,
} from "@/hooks/useAnnouncements"
import { useFocusedState } from "@/hooks/useFocusedState"
import { useRefreshControl } from "@/hooks/useRefreshControl"
import type { AnnouncementEntity } from "@/types/api"
import type { TabScreenProps } from "@/types/navigation"

// Within this offset from the top, the list scrolls to show a new announcement.
const AUTOSCROLL_THRESHOLD = 100
// An announcement counts as read when it is whole, or fills half the list, for one second.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 50, minimumViewTime: 1000 }

function renderItem({ item }: ListRenderItemInfo<AnnouncementEntity>) {
	return (
		<View className="pb-3">
			<AnnouncementListItem announcement={item} />
		</View>
	)
}

export function AnnouncementListScreen({ navigation }: TabScreenProps<"Announcements">) {
	const { t } = useTranslation()
	const classes = useActiveClasses()
	const { refresh } = useSession()
	const refreshControl = useRefreshControl(refresh)
	const [filterId, setFilterId] = useState<string | null>(null)
	const [requestedCount, setRequestedCount] = useState(ANNOUNCEMENT_PAGE_SIZE)
	const announcements = useAnnouncements(filterId ? "all" : requestedCount)
	const announcementPerAudience = useAnnouncementPerAudience()
	// The list reports changed indexes, and not a new announcement at a visible index.
	const [visibleIndexes, setVisibleIndexes] = useFocusedState<number[]>([])

	const filters = listAnnouncementFilters(
		announcementPerAudience ?? announcements ?? [],
		classes ?? [],
	)
	const filter = filters.find(({ id }) => id === filterId)
	const items = sortAnnouncements(announcements ?? []).filter(
		(item) => !filter || filter.matches(item),
	)
	useAnnouncementReadTracking(visibleIndexes.flatMap((index) => items[index] ?? []))
	const canPost = !!classes?.length
	const handleCreate = () => navigation.navigate("AnnouncementEditor")

	function handleSelectFilter(id: string | null) {
		setFilterId(id)
		if (id !== filterId) setVisibleIndexes([])
	}

	const header = (
		<ScreenHeader
			variant="large"
			title={t("tabs.announcements")}
			actions={
				canPost && (
					<HeaderButton
						icon="add"
						label={t("announcements.new")}
						aria-label={t("announcements.newTitle")}
						onPress={handleCreate}
					/>
				)
			}
		>
			{filters.length > 1 && (
				<FilterChips
					allLabel={t("announcements.filterAll")}
					filters={filters}
					selectedId={filter?.id}
					onSelect={handleSelectFilter}
				/>
			)}
		</ScreenHeader>
	)

	return (
		<Screen header={header} banner={<SyncBanner />}>
			{items.length > 0 ? (
				<FlashList
					key={filter?.id}
					data={items}
					renderItem={renderItem}
					keyExtractor={({ id }) => id}
					getItemType={({ poll }) => (poll ? "poll" : "text")}
					maintainVisibleContentPosition={{ autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD }}
					viewabilityConfig={VIEWABILITY_CONFIG}
					onViewableItemsChanged={({ viewableItems }) =>
						setVisibleIndexes(viewableItems.flatMap(({ index }) => index ?? []))
					}
					onEndReached={() => setRequestedCount(items.length + ANNOUNCEMENT_PAGE_SIZE)}
					onEndReachedThreshold={2}
					refreshControl={refreshControl}
					contentContainerStyle={{ padding: 16, paddingBottom: 4 }}
				/>
			) : (
				<ScrollContent onRefresh={refresh}>
					<FirstLoadFallback isReading={!announcements || !classes} skeleton="cards">
						{canPost ? (
							<EmptyState
								illustration="announcements"
								title={t("announcements.emptyTitle")}
								message={t("announcements.emptyMessage")}
								action={{
									label: t("announcements.emptyAction"),
									icon: "add",
									onPress: handleCreate,
								}}
							/>
						) : (
							<NoClassState illustration="announcements" />
						)}
					</FirstLoadFallback>
				</ScrollContent>
			)}
		</Screen>
	)
}
