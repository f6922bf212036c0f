import { DividedList } from "@/components/ui/DividedList"
import { ListItem } from "@/components/ui/ListItem"
import { formatBirthday, sortByNextBirthday } from "@/helpers/birthdays"
import { getFullName } from "@/helpers/names"
import type { ChildEntity } from "@/types/api"
import { BirthdayTag } from "./BirthdayTag"
import { PersonAvatar } from "./PersonAvatar"

interface BirthdayListProps {
	classChildren: ChildEntity[]
}

export function BirthdayList({ classChildren }: BirthdayListProps) {
	return (
		<DividedList>
			{sortByNextBirthday(classChildren).map((child) => (
				<ListItem
					key={child.id}
					title={getFullName(child)}
					subtitle={formatBirthday(child.birthday)}
					leading={<PersonAvatar person={child} />}
				>
					<BirthdayTag birthday={child.birthday} />
				</ListItem>
			))}
		</DividedList>
	)
}
