import { Chip } from "./Chip"
import { ChipRow } from "./ChipRow"

interface FilterChipsProps {
	/** The label of the first chip, which selects no filter. */
	allLabel: string
	filters: readonly { id: string; label: string }[]
	selectedId: string | undefined
	onSelect: (filterId: string | null) => void
}

export function FilterChips({ allLabel, filters, selectedId, onSelect }: FilterChipsProps) {
	return (
		<ChipRow>
			<Chip label={allLabel} selected={!selectedId} onPress={() => onSelect(null)} />
			{filters.map(({ id, label }) => (
				<Chip key={id} label={label} selected={id === selectedId} onPress={() => onSelect(id)} />
			))}
		</ChipRow>
	)
}
