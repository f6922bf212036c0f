import type { SheetAction } from "@/components/ui/ActionSheet"
import { MenuButton } from "@/components/ui/MenuButton"
import { useContentActions, type ContentHandlers } from "@/hooks/useContentActions"
import type { Post } from "@/types/posts"

interface PostMenuButtonProps extends ContentHandlers {
	post: Post
	/** Shown before the last action, which is delete or report. */
	extraActions?: SheetAction[]
}

export function PostMenuButton({ post, extraActions = [], ...handlers }: PostMenuButtonProps) {
	const contentActions = useContentActions(post.type, post, handlers)
	const actions = [...contentActions.slice(0, -1), ...extraActions, ...contentActions.slice(-1)]

	return <MenuButton actions={actions} />
}
