import { compact, union, xor } from "es-toolkit"
import { View } from "react-native"
import { Chip } from "@/components/ui/Chip"
import { formatGrades } from "@/helpers/audience"
import type { ClassSummary } from "@/types/api"

interface AudienceGradeChipsProps {
	classes: ClassSummary[]
	selectedGrades: number[]
	onChange: (grades: number[]) => void
}

export function AudienceGradeChips({ classes, selectedGrades, onChange }: AudienceGradeChipsProps) {
	const grades = union(compact(classes.map(({ grade }) => grade)), selectedGrades)

	return (
		<View className="-my-1 flex-row flex-wrap gap-x-2">
			{grades.map((grade) => (
				<Chip
					key={grade}
					label={formatGrades([grade])}
					selected={selectedGrades.includes(grade)}
					onPress={() => onChange(xor(selectedGrades, [grade]))}
				/>
			))}
		</View>
	)
}
