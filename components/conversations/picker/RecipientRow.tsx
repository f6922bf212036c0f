import { Avatar } from "@/components/ui/Avatar"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { getFullName } from "@/helpers/names"
import type { Recipient } from "@/helpers/recipients"

interface RecipientRowProps {
	recipient: Recipient
	checked: boolean
	onPress: () => void
}

export function RecipientRow({ recipient, ...choiceProps }: RecipientRowProps) {
	const name = getFullName(recipient)

	return (
		<ChoiceRow
			role="checkbox"
			title={name}
			subtitle={recipient.summary}
			leading={<Avatar name={name} id={recipient.id} size={40} />}
			{...choiceProps}
		/>
	)
}
