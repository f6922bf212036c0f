import type { TFunction } from "i18next"
import { z } from "zod"
import { i18n } from "@/lib/i18n"
import type { Audience, AudienceInput, ClassSummary } from "@/types/api"
import { formatNames } from "./names"

const MAX_NAMED_CLASSES = 3

export type AudienceScope = "classes" | "grades" | "school" | "friendGroup"

/** The state of the audience picker. Unlike an `AudienceInput`, it can be empty. */
export interface AudienceSelection {
	schoolId: string
	scope: AudienceScope
	classIds: string[]
	grades: number[]
	/** The group that the picker offers. It is the audience only while `scope` is "friendGroup". */
	friendGroup?: { id: string; number: number }
}

/** The fields that an `Audience` and an `AudienceSelection` have in common. */
export type AudienceTarget = Partial<Pick<Audience, "schoolId" | "classIds" | "grades">>

/** Whether `audience` lists the class or its grade. An audience of a whole school lists neither. */
export function includesClass(
	{ schoolId, classIds = [], grades = [] }: AudienceTarget,
	schoolClass: ClassSummary,
): boolean {
	const includesGrade =
		schoolClass.schoolId === schoolId && grades.some((grade) => grade === schoolClass.grade)
	return includesGrade || classIds.includes(schoolClass.id)
}

export function isSelectionEmpty({ scope, classIds, grades }: AudienceSelection): boolean {
	return (
		(scope === "classes" && classIds.length === 0) || (scope === "grades" && grades.length === 0)
	)
}

/** Selects `ownClass`, its grade or the whole school, as `scope` says. */
export function buildDefaultSelection(
	schoolId: string,
	scope: AudienceScope,
	ownClass: ClassSummary | undefined,
): AudienceSelection {
	return {
		schoolId,
		scope,
		classIds: scope === "classes" && ownClass ? [ownClass.id] : [],
		grades: scope === "grades" && ownClass?.grade ? [ownClass.grade] : [],
	}
}

export function toAudienceSelection(audience: Audience): AudienceSelection {
	const { schoolId, classIds, grades, friendGroupId: id, friendGroupNumber: number } = audience
	if (id && number) {
		return { schoolId, scope: "friendGroup", classIds, grades, friendGroup: { id, number } }
	}
	const partialScope = grades.length > 0 ? "grades" : "classes"
	return { schoolId, scope: audience.isWholeSchool ? "school" : partialScope, classIds, grades }
}

export function toAudienceInput(selection: AudienceSelection): AudienceInput {
	// The server reads `schoolId` alone as the whole school, and rejects an input without it.
	if (isSelectionEmpty(selection)) return {}
	const { schoolId, scope, classIds, grades, friendGroup } = selection
	if (scope === "friendGroup") return { friendGroupId: friendGroup?.id }
	return scope === "school" ? { schoolId } : { schoolId, classIds, grades }
}

export function buildAudienceSchema(t: TFunction): z.ZodType<AudienceSelection, AudienceSelection> {
	return z
		.object({
			schoolId: z.string(),
			scope: z.enum(["classes", "grades", "school", "friendGroup"]),
			classIds: z.array(z.string()),
			grades: z.array(z.number()),
			friendGroup: z.object({ id: z.string(), number: z.number() }).optional(),
		})
		.refine((selection) => !isSelectionEmpty(selection), t("errors.audience_required"))
}

/** "3. trinn" or "3. og 4. trinn" */
export function formatGrades(grades: number[]): string {
	const ordinals = grades.map((grade) => i18n.t("audience.gradeOrdinal", { grade }))
	return i18n.t("audience.gradeList", { count: grades.length, grades: formatNames(ordinals) })
}

/** "3A og 3B", "5 klasser", "3. trinn", "Hele skolen" or "Vennegruppe 2" */
export function formatAudience(audience: Audience): string {
	const { isWholeSchool, schoolKind, grades, classes, friendGroupNumber } = audience
	if (friendGroupNumber) return i18n.t("friendGroups.name", { number: friendGroupNumber })
	if (isWholeSchool) return i18n.t(`audience.${schoolKind}.everyone`)
	if (grades.length > 0) return formatGrades(grades)
	if (classes.length > MAX_NAMED_CLASSES) {
		return i18n.t(`audience.${schoolKind}.classCount`, { count: classes.length })
	}
	return formatNames(classes.map(({ label }) => label))
}
