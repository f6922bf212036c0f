import type { SchoolRecord } from "@/types/api"

export function buildSchoolRecord(overrides: Partial<SchoolRecord> = {}): SchoolRecord {
	return {
		id: "912345678",
		name: "Solbakken skole",
		kind: "school",
		municipality: "Oslo",
		departments: [],
		minGrade: 1,
		maxGrade: 7,
		...overrides,
	}
}
