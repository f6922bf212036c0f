import { FlashList } from "@shopify/flash-list"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { EventFilterChips } from "@/components/events/EventFilterChips"
import { EventListEmptyState } from "@/components/events/EventListEmptyState"
import { EventListRow } from "@/components/events/EventListRow"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { HeaderButton } from "@/components/ui/HeaderButton"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSession } from "@/contexts/SessionContext"
import { filterEvents, groupEventsByDate, type EventFilter } from "@/helpers/eventList"
import { useDefaultAudience } from "@/hooks/useDefaultAudience"
import { useEvents } from "@/hooks/useEvents"
import { useMinuteRefresh } from "@/hooks/useMinuteRefresh"
import { useRefreshControl } from "@/hooks/useRefreshControl"
import type { TabScreenProps } from "@/types/navigation"

export function EventListScreen({ navigation }: TabScreenProps<"EventList">) {
	const { t } = useTranslation()
	const [filter, setFilter] = useState<EventFilter>("upcoming")
	const events = useEvents(filter === "past" ? "all" : "current")
	const currentEvents = useEvents("current")
	const defaultAudience = useDefaultAudience()
	const { refresh } = useSession()
	const refreshControl = useRefreshControl(refresh)
	// The groups depend on the clock.
	useMinuteRefresh()
	const entries = groupEventsByDate(t, filterEvents(events ?? [], filter))

	function handleCreate() {
		navigation.navigate("EventEditor")
	}

	const header = (
		<ScreenHeader
			variant="large"
			title={t("tabs.events")}
			actions={
				<>
					<IconButton
						icon="link"
						label={t("calendarFeed.title")}
						onPress={() => navigation.navigate("CalendarFeed")}
					/>
					{defaultAudience && (
						<HeaderButton icon="add" label={t("events.list.new")} onPress={handleCreate} />
					)}
				</>
			}
		>
			<EventFilterChips
				value={filter}
				unansweredCount={filterEvents(currentEvents ?? [], "unanswered").length}
				onChange={setFilter}
			/>
		</ScreenHeader>
	)

	return (
		<Screen header={header} banner={<SyncBanner />}>
			{entries.length === 0 ? (
				<ScrollContent onRefresh={refresh}>
					<FirstLoadFallback isReading={!events || defaultAudience === undefined} skeleton="cards">
						<EventListEmptyState
							filter={filter}
							hasClass={!!defaultAudience}
							onCreate={handleCreate}
							onShowUpcoming={() => setFilter("upcoming")}
						/>
					</FirstLoadFallback>
				</ScrollContent>
			) : (
				<FlashList
					key={filter}
					data={entries}
					keyExtractor={({ event }) => event.id}
					refreshControl={refreshControl}
					maintainVisibleContentPosition={{ disabled: true }}
					contentContainerStyle={{ paddingTop: 16, paddingBottom: 4 }}
					renderItem={({ item }) => <EventListRow {...item} />}
				/>
			)}
		</Screen>
	)
}
