import { useMemo } from "react"
import { findLatestClass } from "@/helpers/guardianDescription"
import { buildPeopleIndex, searchPeople } from "@/helpers/peopleSearch"
import { formatClassAndSchool, formatSchoolYear } from "@/helpers/placements"
import type { ChildEntity, ClassEntity, GuardianEntity } from "@/types/api"
import { useDescribeGuardian } from "./useDescribeGuardian"
import { useEntities } from "./useEntities"

export type PersonResult = (GuardianEntity | (ChildEntity & { classId: string })) & {
	description: string
}

function describeClass(schoolClass: ClassEntity): string {
	const name = formatClassAndSchool(schoolClass)
	return schoolClass.isReadOnly ? `${name} · ${formatSchoolYear(schoolClass.schoolYear)}` : name
}

/** Searches the stored children and guardians. Returns undefined while reading. */
export function usePeopleSearch(query: string): PersonResult[] | undefined {
	const children = useEntities("child")
	const guardians = useEntities("guardian")
	const classes = useEntities("class")
	const describeGuardian = useDescribeGuardian()

	const index = useMemo(() => {
		if (!children || !guardians || !classes) return undefined
		const childResults = children.flatMap((child) => {
			const schoolClass = findLatestClass(child, classes)
			if (!schoolClass) return []
			return { ...child, classId: schoolClass.id, description: describeClass(schoolClass) }
		})
		const guardianResults = guardians.map((guardian) => ({
			...guardian,
			description: describeGuardian(guardian.id).summaryWithSchool,
		}))
		return buildPeopleIndex([...childResults, ...guardianResults])
	}, [children, guardians, classes, describeGuardian])

	return useMemo(() => index && searchPeople(index, query), [index, query])
}
