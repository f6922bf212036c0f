import { Avatar } from "@/components/ui/Avatar"
import { IconTile } from "@/components/ui/IconTile"
import type { TitledConversation } from "@/helpers/conversations"
import { getToneById } from "@/helpers/theme"
import { useClassTone } from "@/hooks/useOwnChildren"

interface ConversationAvatarProps {
	conversation: TitledConversation
	size: number
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps) {
	const { id, title, schoolClass, peer } = conversation
	const classTone = useClassTone(schoolClass ? [schoolClass.id] : [])

	if (schoolClass) return <Avatar square name={schoolClass.label} tone={classTone} size={size} />
	if (peer) return <Avatar name={title} id={peer.id} size={size} />
	return <IconTile round icon="people" tone={getToneById(id)} size={size} />
}
