import type { AnnouncementEntity, ClassEntity, EventEntity } from "@/types/api"
import { includesClass } from "./announcementFilters"
import { listUnansweredInvitations, listUpcomingEvents, type Invitation } from "./events"

const SECTION_ITEM_COUNT = 5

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
		announcements: announcements
			.filter((announcement) => !announcement.isReadOnly)
			.filter((announcement) => !filter || isForAnyClass(announcement, filter.classes))
			.slice(-SECTION_ITEM_COUNT)
			.reverse(),
	}
}
