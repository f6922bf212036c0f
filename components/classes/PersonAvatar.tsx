import { Avatar } from "@/components/ui/Avatar"
import { getFullName } from "@/helpers/names"
import { useOwnChildren } from "@/hooks/useOwnChildren"
import type { Person } from "@/types/api"

interface PersonAvatarProps {
	person: Person
}

/** The avatar of a child or an adult. The user's own children keep their colour. */
export function PersonAvatar({ person }: PersonAvatarProps) {
	const tone = useOwnChildren()?.find(({ id }) => id === person.id)?.tone

	return <Avatar id={person.id} name={getFullName(person)} tone={tone} />
}
