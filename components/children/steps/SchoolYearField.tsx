import { useTranslation } from "react-i18next"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { FieldError } from "@/components/ui/FieldError"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { formatSchoolYear } from "@/helpers/placements"

interface SchoolYearFieldProps {
	upcomingYear: number
	value: number | null
	error?: string
	onChange: (schoolYear: number) => void
}

export function SchoolYearField({ upcomingYear, value, error, onChange }: SchoolYearFieldProps) {
	const { t } = useTranslation()
	const options = [
		{ year: upcomingYear - 1, title: t("children.steps.thisYear") },
		{ year: upcomingYear, title: t("children.steps.nextYear") },
	]

	return (
		<>
			<SectionTitle title={t("children.steps.year")} />
			<ListCard>
				{options.map(({ year, title }) => (
					<ChoiceRow
						key={year}
						title={title}
						subtitle={formatSchoolYear(year)}
						checked={year === value}
						onPress={() => onChange(year)}
					/>
				))}
			</ListCard>
			<FieldError message={error} />
		</>
	)
}
