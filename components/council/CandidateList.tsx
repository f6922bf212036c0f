import { FlashList } from "@shopify/flash-list"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Avatar } from "@/components/ui/Avatar"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { EmptyState } from "@/components/ui/EmptyState"
import { ListCardRow } from "@/components/ui/ListCardRow"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { getFullName } from "@/helpers/names"
import { useDescribeGuardian } from "@/hooks/useDescribeGuardian"
import type { Person } from "@/types/api"

interface CandidateListProps {
	people: Person[]
	selectedId: string | undefined
	/** Explains who can be chosen. */
	hint: string
	onSelect: (person: Person) => void
}

export function CandidateList({ people, selectedId, hint, onSelect }: CandidateListProps) {
	const { t } = useTranslation()
	const describeGuardian = useDescribeGuardian()

	if (people.length === 0) {
		return (
			<ScrollContent>
				<EmptyState illustration="search" title={t("council.roles.noCandidates")} message={hint} />
			</ScrollContent>
		)
	}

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
						onPress={() => onSelect(person)}
					/>
				</ListCardRow>
			)}
			ListFooterComponent={
				<AppText variant="caption" color="muted" className="px-1 pt-3">
					{hint}
				</AppText>
			}
			keyboardShouldPersistTaps="handled"
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ padding: 16 }}
		/>
	)
}
