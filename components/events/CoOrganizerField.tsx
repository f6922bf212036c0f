import { xor } from "es-toolkit"
import { useState } from "react"
import { useController, useWatch, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { ListItem } from "@/components/ui/ListItem"
import type { EventFormValues } from "@/helpers/eventForm"
import { formatNames, getFullName } from "@/helpers/names"
import { useCoOrganizerCandidates } from "@/hooks/useCoOrganizerCandidates"
import { CoOrganizerOptions } from "./CoOrganizerOptions"

interface CoOrganizerFieldProps {
	control: Control<EventFormValues>
}

export function CoOrganizerField({ control }: CoOrganizerFieldProps) {
	const { t } = useTranslation()
	const [isSheetOpen, setIsSheetOpen] = useState(false)
	const { value: selectedIds, onChange } = useController({ control, name: "coOrganizerIds" }).field
	const candidates = useCoOrganizerCandidates(useWatch({ control, name: "audience" }), selectedIds)
	const selectedNames = candidates.filter(({ id }) => selectedIds.includes(id)).map(getFullName)
	const title = t("events.editor.coOrganizers")

	function handleToggle(userId: string) {
		setIsSheetOpen(false)
		onChange(xor(selectedIds, [userId]))
	}

	return (
		<>
			<ListItem
				title={title}
				subtitle={formatNames(selectedNames) || t("events.editor.coOrganizersHint")}
				onPress={() => setIsSheetOpen(true)}
			/>
			<BottomSheet visible={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
				<CoOrganizerOptions
					candidates={candidates}
					selectedIds={selectedIds}
					onToggle={handleToggle}
				/>
			</BottomSheet>
		</>
	)
}
