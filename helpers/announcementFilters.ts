import { uniqBy } from "es-toolkit"
import { i18n } from "@/lib/i18n"
import type { AnnouncementEntity, ClassSummary } from "@/types/api"
import { includesClass } from "./audience"

interface AnnouncementFilter {
	id: string
	label: string
	matches: (announcement: AnnouncementEntity) => boolean
}

/** Returns a filter for each class, for each school's own posts and for past classes, if it has a match. */
export function listAnnouncementFilters(
	announcements: AnnouncementEntity[],
	activeClasses: ClassSummary[],
): AnnouncementFilter[] {
	const schools = uniqBy(activeClasses, ({ schoolId }) => schoolId)
	const classFilters = activeClasses.map((schoolClass): AnnouncementFilter => {
		const { id, label, schoolName } = schoolClass
		const isAmbiguous = activeClasses.filter((other) => other.label === label).length > 1
		return {
			id,
			label: isAmbiguous ? `${label} · ${schoolName}` : label,
			matches: ({ audience, isReadOnly }) => !isReadOnly && includesClass(audience, schoolClass),
		}
	})
	const schoolFilters = schools.map(({ schoolId, schoolKind, schoolName }): AnnouncementFilter => {
		const isAmbiguous = schools.filter((other) => other.schoolKind === schoolKind).length > 1
		return {
			id: schoolId,
			label: isAmbiguous ? schoolName : i18n.t(`audience.${schoolKind}.everyone`),
			matches: ({ audience }) => audience.isWholeSchool && audience.schoolId === schoolId,
		}
	})
	const pastFilter: AnnouncementFilter = {
		id: "past",
		label: i18n.t("announcements.filterPast"),
		matches: ({ isReadOnly }) => isReadOnly,
	}
	return [...classFilters, ...schoolFilters, pastFilter].filter(({ matches }) =>
		announcements.some(matches),
	)
}
