import { memo } from "react"
import { ListCardRow } from "@/components/ui/ListCardRow"
import type { SchoolRecord } from "@/types/api"
import { SchoolRow } from "./SchoolRow"

interface SchoolResultRowProps {
	school: SchoolRecord
	first: boolean
	last: boolean
	onSelect: (school: SchoolRecord) => void
}

// Most keystrokes leave the first results unchanged.
export const SchoolResultRow = memo(function SchoolResultRow({
	school,
	first,
	last,
	onSelect,
}: SchoolResultRowProps) {
	return (
		<ListCardRow first={first} last={last}>
			<SchoolRow school={school} onPress={() => onSelect(school)} />
		</ListCardRow>
	)
})
