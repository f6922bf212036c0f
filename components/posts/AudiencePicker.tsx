import { uniqBy } from "es-toolkit"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Card } from "@/components/ui/Card"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { FieldError } from "@/components/ui/FieldError"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import {
	buildDefaultSelection,
	type AudienceScope,
	type AudienceSelection,
} from "@/helpers/audience"
import { useActiveClasses } from "@/hooks/useActiveClasses"
import { useAudienceClasses } from "@/hooks/useAudienceClasses"
import type { Audience, SchoolKind } from "@/types/api"
import { AudienceClassChips } from "./AudienceClassChips"
import { AudienceFriendGroupSwitch } from "./AudienceFriendGroupSwitch"
import { AudienceGradeChips } from "./AudienceGradeChips"

const SCOPES: Record<SchoolKind, Exclude<AudienceScope, "friendGroup">[]> = {
	school: ["classes", "grades", "school"],
	kindergarten: ["classes", "school"],
}

interface AudiencePickerProps {
	value: AudienceSelection
	onChange: (value: AudienceSelection) => void
	/** The audience of the post that is being edited, which cannot move to another school. */
	savedAudience?: Audience | null
	error?: string
	/** Shown at the bottom of the card. */
	children?: ReactNode
}

export function AudiencePicker({
	value,
	onChange,
	savedAudience,
	error,
	children,
}: AudiencePickerProps) {
	const { t } = useTranslation()
	const activeClasses = useActiveClasses() ?? []
	const ownClasses = activeClasses.filter(({ schoolId }) => schoolId === value.schoolId)
	const classes = useAudienceClasses(value.schoolId, [
		...ownClasses,
		...(savedAudience?.classes ?? []),
	])
	const schools = uniqBy(activeClasses, ({ schoolId }) => schoolId)
	const schoolKind = (savedAudience ?? ownClasses[0])?.schoolKind ?? "school"
	const isFriendGroup = value.scope === "friendGroup"
	const canChangeSchool = !savedAudience && !isFriendGroup
	const scopeLabels = {
		classes: t(`audience.${schoolKind}.classes`),
		grades: t("audience.grades"),
		school: t(`audience.${schoolKind}.everyone`),
	}

	function handleSelect(schoolId: string, scope: AudienceScope) {
		if (schoolId === value.schoolId && scope === value.scope) return
		const ownClass = activeClasses.find((schoolClass) => schoolClass.schoolId === schoolId)
		const friendGroup = schoolId === value.schoolId ? value.friendGroup : undefined
		onChange({ ...buildDefaultSelection(schoolId, scope, ownClass), friendGroup })
	}

	return (
		<Card className="gap-3">
			<AudienceFriendGroupSwitch value={value} onChange={onChange} />
			{canChangeSchool && schools.some(({ schoolId }) => schoolId !== value.schoolId) && (
				<ChipRow>
					{schools.map(({ schoolId, schoolName }) => (
						<Chip
							key={schoolId}
							label={schoolName}
							selected={schoolId === value.schoolId}
							onPress={() => handleSelect(schoolId, "classes")}
						/>
					))}
				</ChipRow>
			)}
			{!isFriendGroup && (
				<SegmentedControl
					options={SCOPES[schoolKind].map((scope) => ({ value: scope, label: scopeLabels[scope] }))}
					value={value.scope}
					onChange={(scope) => handleSelect(value.schoolId, scope)}
				/>
			)}
			{value.scope === "classes" && (
				<AudienceClassChips
					classes={classes}
					ownGrades={ownClasses.map(({ grade }) => grade)}
					selectedIds={value.classIds}
					onChange={(classIds) => onChange({ ...value, classIds })}
				/>
			)}
			{value.scope === "grades" && (
				<AudienceGradeChips
					classes={classes}
					selectedGrades={value.grades}
					onChange={(grades) => onChange({ ...value, grades })}
				/>
			)}
			<FieldError message={error} />
			{children}
		</Card>
	)
}
