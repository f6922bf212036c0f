import { range, uniqBy } from "es-toolkit"
import type { TFunction } from "i18next"
import { z } from "zod"
import { dayjs } from "@/lib/dayjs"
import type { ClassOption, ClassSummary, SchoolKind, SchoolRecord } from "@/types/api"
import { MAX_NAME_LENGTH } from "./limits"
import { sortByName } from "./names"
import { buildTextSchema } from "./validation"

export const ALL_GRADES = range(1, 11)
const APRIL_INDEX = 3
const JULY_INDEX = 6
const GRADE_AND_LETTER_PATTERN = /^(\d+)[\s.-]*[a-zæøå]$/i

export interface ClassChoiceValues {
	/** Null lets the server use the current school year. */
	schoolYear: number | null
	/** Null in a kindergarten. */
	grade: number | null
	/** Null until chosen, and "" for a class that has no letter. */
	className: string | null
}

export interface ClassChoice extends ClassChoiceValues {
	className: string
}

export interface ClassNameOption extends Pick<ClassOption, "name" | "label" | "requiresApproval"> {
	/** Missing for a department that nobody has joined. */
	id?: string
}

export function buildClassChoice({ schoolYear, grade, name }: ClassSummary): ClassChoice {
	return { schoolYear, grade, className: name }
}

/** From April to July, returns the school year that starts in August. Otherwise returns null. */
export function getUpcomingSchoolYear(): number | null {
	const today = dayjs()
	return today.month() >= APRIL_INDEX && today.month() <= JULY_INDEX ? today.year() : null
}

/** Returns the grades in the register's range, or all of them if the range is unknown or empty. */
export function listSchoolGrades({ minGrade, maxGrade }: SchoolRecord): number[] {
	const grades = ALL_GRADES.filter(
		(grade) => grade >= (minGrade ?? grade) && grade <= (maxGrade ?? grade),
	)
	return grades.length > 0 ? grades : ALL_GRADES
}

/** Returns the grade's existing classes, and the register's departments that nobody has joined. */
export function listClassNameOptions(
	school: SchoolRecord,
	classes: ClassOption[],
	grade: number | null,
): ClassNameOption[] {
	const departments = school.kind === "kindergarten" ? school.departments : []
	const options = [
		...classes.filter((option) => option.grade === grade),
		...departments.map((name) => ({ name, label: name, requiresApproval: false })),
	]
	return sortByName(
		uniqBy(options, ({ name }) => name.toLowerCase()),
		({ name }) => name,
	)
}

function hasMatchingGrade({ grade, className }: ClassChoice): boolean {
	const typedGrade = GRADE_AND_LETTER_PATTERN.exec(className)?.[1]
	return grade === null || typedGrade === undefined || Number(typedGrade) === grade
}

export function buildClassChoiceSchema(
	t: TFunction,
	schoolKind: SchoolKind,
	isYearRequired: boolean,
): z.ZodType<ClassChoice, ClassChoiceValues> {
	const optionalNumber = z.number().nullable()

	return z
		.object({
			schoolYear: optionalNumber.refine(
				(year) => !isYearRequired || year !== null,
				t("children.steps.yearRequired"),
			),
			grade: optionalNumber.refine(
				(grade) => schoolKind === "kindergarten" || grade !== null,
				t("errors.grade_required"),
			),
			className: z
				.string()
				.nullable()
				.pipe(z.string(t(`children.steps.classRequired.${schoolKind}`)))
				.pipe(buildTextSchema(t, MAX_NAME_LENGTH)),
		})
		.refine(hasMatchingGrade, { path: ["className"], error: t("children.steps.gradeMismatch") })
}
