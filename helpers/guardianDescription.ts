import { groupBy, keyBy, orderBy, uniq } from "es-toolkit"
import { i18n } from "@/lib/i18n"
import type { ChildEntity, ClassEntity, GuardianEntity } from "@/types/api"
import { formatNames, sortByName } from "./names"

/** Every field is empty for an adult of whom the user knows only the name. */
export interface GuardianDescription {
	/** "Sofie og Emil" */
	childNames: string
	/** "Foresatt til Sofie i 3A og Emil i Blåbær", or "Foresatt ved Solbakken skole" */
	summary: string
	/** "Foresatt til Sofie i 3A · Solbakken skole" */
	summaryWithSchool: string
}

/** With `classId`, a guardian who has children in that class is described by those alone. */
export type DescribeGuardian = (guardianId: string, classId?: string | null) => GuardianDescription

/** Returns the child's current class, or else its latest past one. */
export function findLatestClass(
	child: ChildEntity,
	classes: ClassEntity[],
): ClassEntity | undefined {
	const childClasses = classes.filter(({ id }) => child.classIds.includes(id))
	return orderBy(childClasses, ["isReadOnly", "schoolYear"], ["asc", "desc"])[0]
}

function formatSchoolNames(classes: ClassEntity[]): string {
	return formatNames(uniq(classes.map(({ schoolName }) => schoolName)))
}

function describeByChildren(
	children: ChildEntity[],
	classes: ClassEntity[],
): GuardianDescription | null {
	const entries = sortByName(children, (child) => child.firstName).flatMap((child) => {
		const schoolClass = findLatestClass(child, classes)
		return schoolClass ? [{ name: child.firstName, schoolClass }] : []
	})
	if (entries.length === 0) return null

	const labels = uniq(entries.map(({ schoolClass }) => schoolClass)).map((schoolClass) => {
		const names = entries
			.filter((entry) => entry.schoolClass === schoolClass)
			.map(({ name }) => name)
		return i18n.t("guardians.childInClass", {
			name: formatNames(names),
			className: schoolClass.label,
		})
	})
	const summary = i18n.t("guardians.guardianOf", { children: formatNames(labels) })
	return {
		childNames: formatNames(entries.map(({ name }) => name)),
		summary,
		summaryWithSchool: `${summary} · ${formatSchoolNames(entries.map((entry) => entry.schoolClass))}`,
	}
}

function describeBySchools(schoolIds: string[], classes: ClassEntity[]): GuardianDescription {
	const schools = formatSchoolNames(classes.filter(({ schoolId }) => schoolIds.includes(schoolId)))
	const summary = schools && i18n.t("guardians.guardianAt", { schools })
	return { childNames: "", summary, summaryWithSchool: summary }
}

export function createGuardianDescriber(
	guardians: GuardianEntity[],
	children: ChildEntity[],
	classes: ClassEntity[],
): DescribeGuardian {
	const guardiansById = keyBy(guardians, ({ id }) => id)
	const linksByGuardianId = groupBy(
		children.flatMap((child) => child.guardianIds.map((guardianId) => ({ guardianId, child }))),
		({ guardianId }) => guardianId,
	)

	return (guardianId, classId) => {
		const guardianChildren = linksByGuardianId[guardianId]?.map(({ child }) => child) ?? []
		const preferredClasses = classes.filter(({ id }) => id === classId)
		return (
			describeByChildren(guardianChildren, preferredClasses) ??
			describeByChildren(guardianChildren, classes) ??
			describeBySchools(guardiansById[guardianId]?.schoolIds ?? [], classes)
		)
	}
}
