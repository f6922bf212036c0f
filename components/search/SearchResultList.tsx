import { FlashList } from "@shopify/flash-list"
import { PersonAvatar } from "@/components/classes/PersonAvatar"
import { ListCardRow } from "@/components/ui/ListCardRow"
import { ListItem } from "@/components/ui/ListItem"
import { getFullName } from "@/helpers/names"
import type { PersonResult } from "@/hooks/usePeopleSearch"

interface SearchResultListProps {
	results: PersonResult[]
	onSelect: (result: PersonResult) => void
}

export function SearchResultList({ results, onSelect }: SearchResultListProps) {
	return (
		<FlashList
			data={results}
			keyExtractor={({ id }) => id}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ padding: 16 }}
			renderItem={({ item, index }) => (
				<ListCardRow first={index === 0} last={index === results.length - 1}>
					<ListItem
						title={getFullName(item)}
						subtitle={item.description}
						leading={<PersonAvatar person={item} />}
						onPress={() => onSelect(item)}
					/>
				</ListCardRow>
			)}
		/>
	)
}
