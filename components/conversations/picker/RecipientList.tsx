import { FlashList } from "@shopify/flash-list"
import { differenceBy, unionBy } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { ListCardRow } from "@/components/ui/ListCardRow"
import { SectionTitle } from "@/components/ui/SectionTitle"
import type { Recipient } from "@/helpers/recipients"
import type { Person } from "@/types/api"
import { RecipientRow } from "./RecipientRow"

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
					<RecipientRow
						recipient={item}
						checked={selectedIds.has(item.id)}
						onPress={() => togglePeople([item])}
					/>
				</ListCardRow>
			)}
		/>
	)
}
