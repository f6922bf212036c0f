import { useTranslation } from "react-i18next"
import { Avatar } from "@/components/ui/Avatar"
import { Button } from "@/components/ui/Button"
import { ListItem } from "@/components/ui/ListItem"
import { getFullName } from "@/helpers/names"
import { useBlockAction } from "@/hooks/useBlockAction"
import type { Person } from "@/types/api"

interface BlockedUserRowProps {
	person: Person
}

export function BlockedUserRow({ person }: BlockedUserRowProps) {
	const { t } = useTranslation()
	const unblockAction = useBlockAction(person)
	const name = getFullName(person)

	return (
		<ListItem title={name} leading={<Avatar id={person.id} name={name} />}>
			<Button
				small
				variant="text"
				label={t("safety.unblock.confirm")}
				aria-label={t("safety.unblock.label", { name })}
				onPress={unblockAction.onPress}
			/>
		</ListItem>
	)
}
