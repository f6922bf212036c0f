import { FlashList } from "@shopify/flash-list"
import { differenceBy, unionBy } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { Avatar } from "@/components/ui/Avatar"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { ListCardRow } from "@/components/ui/ListCardRow"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { getFullName } from "@/helpers/names"
import type { Recipient } from "@/hooks/useRecipients"
import type { Person } from "@/types/api"

const getId = ({ id }: Person): string => id

interface RecipientListProps {
	recipients: Recipient[]
	selection: Person[]
	onChange: (selection: Person[]) => void
}

export function RecipientList({ recipients, selection, onChange }: RecipientListProps) {
	const { t } = useTranslation()
	const selectedIds = new Set(selection.map(getId))
	const areSelected = (people: Person[]): boolean => people.every(({ id }) => selectedIds.has(id))

	function togglePeople(people: Person[]) {
		onChange(
			areSelected(people)
				? differenceBy(selection, people, getId)
				: unionBy(people, selection, getId),
		)
	}

	return (
		<FlashList
			data={recipients}
			keyExtractor={getId}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={{ padding: 16, paddingTop: 12 }}
			ListHeaderComponent={
				<SectionTitle
					title={t("conversations.guardianCount", { count: recipients.length })}
					action={{
						label: t(
							`conversations.picker.${areSelected(recipients) ? "deselectAll" : "selectAll"}`,
						),
						onPress: () => togglePeople(recipients),
					}}
					className="mb-2"
				/>
			}
			renderItem={({ item, index }) => (
				<ListCardRow first={index === 0} last={index === recipients.length - 1}>
					<ChoiceRow
						role="checkbox"
						title={getFullName(item)}
						subtitle={item.summary}
						leading={<Avatar name={getFullName(item)} id={item.id} size={40} />}
						checked={selectedIds.has(item.id)}
						onPress={() => togglePeople([item])}
					/>
				</ListCardRow>
			)}
		/>
	)
}
