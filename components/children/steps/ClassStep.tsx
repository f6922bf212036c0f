import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { SchoolRow } from "@/components/schools/SchoolRow"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { SectionFallback } from "@/components/sync/SectionFallback"
import { Button } from "@/components/ui/Button"
import { FormScreen } from "@/components/ui/FormScreen"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import {
	buildClassChoiceSchema,
	getUpcomingSchoolYear,
	listClassNameOptions,
	listSchoolGrades,
	type ClassChoice,
	type ClassChoiceValues,
} from "@/helpers/classChoice"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useStoredResource } from "@/hooks/useStoredResource"
import type { SchoolRecord } from "@/types/api"
import { ClassNameField } from "./ClassNameField"
import { GradeField } from "./GradeField"
import { SchoolYearField } from "./SchoolYearField"

interface ClassStepProps {
	header: ReactNode
	school: SchoolRecord
	/** The only school year that the child can be placed in. */
	fixedYear?: number | null
	currentClassIds?: string[]
	initialChoice: Partial<ClassChoiceValues> | null
	submitLabel: string
	isSubmitting?: boolean
	onChangeSchool: () => void
	onSubmit: (choice: ClassChoice) => void
	/** Shown under the school. */
	children?: ReactNode
}

export function ClassStep({
	header,
	school,
	fixedYear = null,
	currentClassIds,
	initialChoice,
	submitLabel,
	isSubmitting,
	onChangeSchool,
	onSubmit,
	children,
}: ClassStepProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const upcomingYear = fixedYear === null ? getUpcomingSchoolYear() : null
	const { control, handleSubmit, resetField, formState } = useForm<
		ClassChoiceValues,
		unknown,
		ClassChoice
	>({
		resolver: zodResolver(buildClassChoiceSchema(t, school.kind, upcomingYear !== null)),
		defaultValues: { schoolYear: fixedYear, grade: null, className: null, ...initialChoice },
	})
	const schoolYear = useController({ control, name: "schoolYear" }).field
	const grade = useController({ control, name: "grade" }).field
	const className = useController({ control, name: "className" }).field
	const hasYear = upcomingYear === null || schoolYear.value !== null

	const query = { schoolId: school.id, schoolYear: schoolYear.value }
	const { data, errorMessage, retry } = useStoredResource(
		`classOptions:${query.schoolId}:${query.schoolYear}`,
		(api) => api.GET("/classes", { params: { query } }),
		{ version: isOnline },
	)

	function handleGradeChange(newGrade: number) {
		if (newGrade === grade.value) return
		resetField("className", { defaultValue: null })
		grade.onChange(newGrade)
	}

	return (
		<FormScreen
			header={header}
			banner={<OfflineNotice variant="strip" />}
			footer={
				<Button
					label={submitLabel}
					loading={isSubmitting}
					disabled={!isOnline || !data}
					onPress={handleSubmit((choice) => onSubmit(choice))}
				/>
			}
		>
			<ListCard>
				<SchoolRow school={school}>
					<Button variant="text" small label={t("common.change")} onPress={onChangeSchool} />
				</SchoolRow>
			</ListCard>
			{children}
			{upcomingYear !== null && (
				<SchoolYearField
					upcomingYear={upcomingYear}
					value={schoolYear.value}
					error={formState.errors.schoolYear?.message}
					onChange={schoolYear.onChange}
				/>
			)}
			{hasYear && school.kind === "school" && (
				<GradeField
					schoolGrades={listSchoolGrades(school)}
					value={grade.value}
					error={formState.errors.grade?.message}
					onChange={handleGradeChange}
				/>
			)}
			{hasYear && (school.kind === "kindergarten" || grade.value !== null) && (
				<>
					<SectionTitle title={t(`children.steps.class.${school.kind}`)} />
					{data ? (
						<ClassNameField
							key={grade.value}
							schoolKind={school.kind}
							options={listClassNameOptions(school, data.classes, grade.value)}
							currentClassIds={currentClassIds}
							value={className.value}
							error={formState.errors.className?.message}
							onChange={className.onChange}
						/>
					) : (
						<SectionFallback errorMessage={errorMessage} rowCount={2} onRetry={retry} />
					)}
				</>
			)}
		</FormScreen>
	)
}
