import { uniq } from "es-toolkit"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { AnnouncementListItem } from "@/components/announcements/AnnouncementListItem"
import { EventRow } from "@/components/events/EventRow"
import { AttentionSection } from "@/components/home/AttentionSection"
import { HomeHeader } from "@/components/home/HomeHeader"
import { HomeSection } from "@/components/home/HomeSection"
import { InviteClassPrompt } from "@/components/home/InviteClassPrompt"
import { NoClassContent } from "@/components/home/NoClassContent"
import { ShortcutCard } from "@/components/home/ShortcutCard"
import { PermissionPrompt } from "@/components/notifications/PermissionPrompt"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { ListCard } from "@/components/ui/ListCard"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSession } from "@/contexts/SessionContext"
import { selectHomeContent } from "@/helpers/home"
import { useActiveClasses } from "@/hooks/useActiveClasses"
import { ANNOUNCEMENT_PAGE_SIZE, useAnnouncements } from "@/hooks/useAnnouncements"
import { useEvents } from "@/hooks/useEvents"
import { useFamilyAttentionItems } from "@/hooks/useFamilyAttentionItems"
import { useOwnChildren } from "@/hooks/useOwnChildren"
import type { TabScreenProps } from "@/types/navigation"

export function HomeScreen({ navigation }: TabScreenProps<"Home">) {
	const { t } = useTranslation()
	const { refresh } = useSession()
	const children = useOwnChildren()
	const activeClasses = useActiveClasses()
	const events = useEvents("current")
	const familyItems = useFamilyAttentionItems()
	// Not stored, so that a forgotten filter cannot hide the other child's invitations for long.
	const [selectedChildId, setSelectedChildId] = useState<string | null>(null)
	const announcements = useAnnouncements(selectedChildId ? "all" : ANNOUNCEMENT_PAGE_SIZE)

	const isReading = !children || !activeClasses || !events || !announcements || !familyItems
	const selectedChild = children?.find((child) => child.id === selectedChildId)
	const classes = uniq(
		(selectedChild ? [selectedChild] : (children ?? [])).flatMap(
			(child) => activeClasses?.filter(({ id }) => child.classIds.includes(id)) ?? [],
		),
	)
	const content = selectHomeContent(
		events ?? [],
		announcements ?? [],
		selectedChild && { childId: selectedChild.id, classes },
	)

	return (
		<Screen
			header={
				<HomeHeader
					ownChildren={children ?? []}
					selectedChild={selectedChild}
					classes={classes}
					onSelectChild={setSelectedChildId}
				/>
			}
			banner={<SyncBanner />}
		>
			<ScrollContent onRefresh={refresh}>
				{isReading || activeClasses.length === 0 ? (
					<FirstLoadFallback isReading={isReading} skeleton="cards">
						<NoClassContent
							hasChild={!!children?.length}
							invitations={content.invitations}
							familyItems={familyItems ?? []}
						/>
					</FirstLoadFallback>
				) : (
					<>
						<ShortcutCard />
						<PermissionPrompt />
						<AttentionSection invitations={content.invitations} familyItems={familyItems} />
						{familyItems.length === 0 && <InviteClassPrompt classes={classes} />}
						<HomeSection
							title={t("home.events")}
							isEmpty={content.events.length === 0}
							emptyIllustration="calendar"
							emptyMessage={t("home.noEvents")}
							onSeeAll={() => navigation.navigate("EventList")}
						>
							<ListCard>
								{content.events.map((event) => (
									<EventRow key={event.id} event={event} />
								))}
							</ListCard>
						</HomeSection>
						<HomeSection
							title={t("home.announcements")}
							isEmpty={content.announcements.length === 0}
							emptyIllustration="announcements"
							emptyMessage={t("home.noAnnouncements")}
							onSeeAll={() => navigation.navigate("Announcements")}
						>
							{content.announcements.map((announcement) => (
								<AnnouncementListItem key={announcement.id} announcement={announcement} />
							))}
						</HomeSection>
					</>
				)}
			</ScrollContent>
		</Screen>
	)
}
