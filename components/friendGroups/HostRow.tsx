import { useTranslation } from "react-i18next"
import { PersonAvatar } from "@/components/classes/PersonAvatar"
import { ListItem } from "@/components/ui/ListItem"
import { Tag } from "@/components/ui/Tag"
import { formatNames, getFirstName, getFullName, sortByName } from "@/helpers/names"
import { useEntities } from "@/hooks/useEntities"
import type { ChildEntity } from "@/types/api"

interface HostRowProps {
	child: ChildEntity
	hostNumber: number
}

export function HostRow({ child, hostNumber }: HostRowProps) {
	const { t } = useTranslation()
	const guardians = useEntities("guardian")?.filter(({ id }) => child.guardianIds.includes(id))

	return (
		<ListItem
			title={getFullName(child)}
			subtitle={guardians && formatNames(sortByName(guardians, getFullName).map(getFirstName))}
			leading={<PersonAvatar person={child} />}
		>
			{child.hidden ? (
				<Tag icon="eye-off" label={t("classList.hiddenChild")} />
			) : (
				<Tag
					tone={child.isOwn ? "accent" : undefined}
					label={t("friendGroups.hostNumber", { number: hostNumber })}
				/>
			)}
		</ListItem>
	)
}
