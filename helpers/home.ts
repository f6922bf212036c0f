import type { AnnouncementEntity, ClassEntity, EventEntity } from "@/types/api"
import { sortAnnouncements } from "./announcementOrder"
import { includesClass } from "./audience"
import { listUnansweredInvitations, listUpcomingEvents, type Invitation } from "./events"

const SECTION_ITEM_COUNT = 5
// More pinned announcements would leave no room for new ones.
const MAX_PINNED_COUNT = 2

interface ChildFilter {
	childId: string
	classes: ClassEntity[]
}

interface HomeContent {
	invitations: Invitation[]
	events: EventEntity[]
	announcements: AnnouncementEntity[]
}

function isForAnyClass({ audience }: AnnouncementEntity, classes: ClassEntity[]): boolean {
	return classes.some((schoolClass) =>
		audience.isWholeSchool
			? audience.schoolId === schoolClass.schoolId
			: includesClass(audience, schoolClass),
	)
}

function selectAnnouncements(
	announcements: AnnouncementEntity[],
	filter?: ChildFilter,
): AnnouncementEntity[] {
	return sortAnnouncements(announcements)
		.filter((announcement) => !announcement.isReadOnly)
		.filter((announcement) => !filter || isForAnyClass(announcement, filter.classes))
		.filter(({ isPinned }, index) => !isPinned || index < MAX_PINNED_COUNT)
		.slice(0, SECTION_ITEM_COUNT)
}

/** Takes `events` in order of their start, and `announcements` oldest first. */
export function selectHomeContent(
	events: EventEntity[],
	announcements: AnnouncementEntity[],
	filter?: ChildFilter,
): HomeContent {
	const matchesChild = ({ childId }: { childId: string }) => !filter || childId === filter.childId

	return {
		invitations: listUnansweredInvitations(events).filter(matchesChild),
		events: listUpcomingEvents(events)
			.filter((event) => !filter || event.ownRsvps.some(matchesChild))
			.slice(0, SECTION_ITEM_COUNT),
		announcements: selectAnnouncements(announcements, filter),
	}
}
