import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type ScrollView } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import { UnsentTextNotice } from "@/components/composer/UnsentTextNotice"
import { EventContent } from "@/components/events/EventContent"
import { EventMenuButton } from "@/components/events/EventMenuButton"
import { MissingEventState } from "@/components/events/MissingEventState"
import { CommentComposer } from "@/components/posts/CommentComposer"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSession } from "@/contexts/SessionContext"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useEntity } from "@/hooks/useEntities"
import { showToast } from "@/lib/toast"
import type { RootScreenProps } from "@/types/navigation"

// The scroll offset at which the title in the content has left the screen.
const TITLE_OFFSET = 40

export function EventDetailScreen({ navigation, route }: RootScreenProps<"EventDetail">) {
	const { t } = useTranslation()
	const { eventId } = route.params
	const event = useEntity("event", eventId)
	const { refresh } = useSession()
	const isMotionReduced = useReducedMotion()
	const scrollViewRef = useRef<ScrollView>(null)
	const [isTitleHidden, setIsTitleHidden] = useState(false)
	const { mutate: deleteEvent } = useConfirmedMutation(
		{
			title: t("events.detail.deleteTitle", { title: event?.title }),
			message: t("events.detail.deleteMessage"),
			confirmLabel: t("common.delete"),
		},
		(api) => api.DELETE("/events/{event_id}", { params: { path: { event_id: eventId } } }),
		{ removedEntity: { type: "event", id: eventId }, onSuccess: handleDeleted },
	)

	function handleDeleted() {
		showToast(t("events.detail.deleted"), "success")
		if (navigation.isFocused()) navigation.goBack()
	}

	const menuButton = event && (
		<EventMenuButton
			event={event}
			onEdit={() => navigation.navigate("EventEditor", { eventId })}
			onDelete={deleteEvent}
		/>
	)
	const composer = event && !event.isSiblingOnly && (
		<CommentComposer
			post={event}
			onSent={() => scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced })}
		/>
	)

	return (
		<Screen
			header={
				<ScreenHeader title={isTitleHidden ? event?.title : undefined} actions={menuButton} />
			}
			banner={<SyncBanner />}
			footer={composer}
		>
			{/* The margin lets EventSummary cover the header's border until it scrolls away. */}
			<View className="-mt-px flex-1">
				<ScrollContent
					ref={scrollViewRef}
					onRefresh={refresh}
					onScroll={(offset) => setIsTitleHidden(offset > TITLE_OFFSET)}
				>
					{event ? (
						<EventContent key={event.id} event={event} />
					) : (
						<FirstLoadFallback isReading={event === undefined} skeleton="cards">
							<UnsentTextNotice draftId={eventId} />
							<MissingEventState />
						</FirstLoadFallback>
					)}
				</ScrollContent>
				{isTitleHidden && <View className="absolute inset-x-0 top-0 h-px bg-border" />}
			</View>
		</Screen>
	)
}
