import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { Avatar } from "@/components/ui/Avatar"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { ListCardRow } from "@/components/ui/ListCardRow"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { getFullName } from "@/helpers/names"
import { useDescribeGuardian } from "@/hooks/useDescribeGuardian"
import type { Person } from "@/types/api"

interface PersonChoiceListProps {
	people: Person[]
	selectedId: string | undefined
	emptyState: ReactElement
	footer?: ReactElement
	onSelect: (personId: string) => void
}

/** A list from which one adult is chosen. Each is identified by child and class. */
export function PersonChoiceList({
	people,
	selectedId,
	emptyState,
	footer,
	onSelect,
}: PersonChoiceListProps) {
	const describeGuardian = useDescribeGuardian()
	if (people.length === 0) return <ScrollContent>{emptyState}</ScrollContent>

	return (
		<FlashList
			data={people}
			keyExtractor={({ id }) => id}
			renderItem={({ item: person, index }) => (
				<ListCardRow first={index === 0} last={index === people.length - 1}>
					<ChoiceRow
						title={getFullName(person)}
						subtitle={describeGuardian(person.id).summary}
						leading={<Avatar id={person.id} name={getFullName(person)} />}
						checked={person.id === selectedId}
						onPress={() => onSelect(person.id)}
					/>
				</ListCardRow>
			)}
			ListFooterComponent={footer}
			keyboardShouldPersistTaps="handled"
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ padding: 16 }}
		/>
	)
}
