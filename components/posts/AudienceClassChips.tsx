import { xor } from "es-toolkit"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Chip } from "@/components/ui/Chip"
import type { ClassSummary } from "@/types/api"

interface AudienceClassChipsProps {
	classes: ClassSummary[]
	/** Classes of other grades are shown only on request, or while they are selected. */
	ownGrades: (number | null)[]
	selectedIds: string[]
	onChange: (classIds: string[]) => void
}

export function AudienceClassChips({
	classes,
	ownGrades,
	selectedIds,
	onChange,
}: AudienceClassChipsProps) {
	const { t } = useTranslation()
	const [isExpanded, setIsExpanded] = useState(false)
	const visibleClasses = classes.filter(
		({ id, grade }) => isExpanded || ownGrades.includes(grade) || selectedIds.includes(id),
	)

	return (
		<View className="-my-1 flex-row flex-wrap gap-x-2">
			{visibleClasses.map(({ id, label }) => (
				<Chip
					key={id}
					label={label}
					selected={selectedIds.includes(id)}
					onPress={() => onChange(xor(selectedIds, [id]))}
				/>
			))}
			{visibleClasses.length < classes.length && (
				<Chip icon="add" label={t("audience.moreClasses")} onPress={() => setIsExpanded(true)} />
			)}
		</View>
	)
}
