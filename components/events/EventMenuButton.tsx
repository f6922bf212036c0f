import { PostMenuButton } from "@/components/posts/PostMenuButton"
import type { ContentHandlers } from "@/hooks/useContentActions"
import { useEventActions } from "@/hooks/useEventActions"
import type { EventEntity } from "@/types/api"

interface EventMenuButtonProps extends ContentHandlers {
	event: EventEntity
}

export function EventMenuButton({ event, ...handlers }: EventMenuButtonProps) {
	const eventActions = useEventActions(event)
	return <PostMenuButton post={event} extraActions={eventActions} {...handlers} />
}
