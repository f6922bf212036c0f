import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet"
import { IconButton } from "@/components/ui/IconButton"
import { useContentActions, type ContentHandlers } from "@/hooks/useContentActions"
import type { Post } from "@/types/posts"

interface PostMenuButtonProps extends ContentHandlers {
	post: Post
	/** Shown before the last action, which is delete or report. */
	extraActions?: SheetAction[]
}

export function PostMenuButton({ post, extraActions = [], ...handlers }: PostMenuButtonProps) {
	const { t } = useTranslation()
	const [isOpen, setIsOpen] = useState(false)
	const contentActions = useContentActions(post.type, post, handlers)
	const actions = [...contentActions.slice(0, -1), ...extraActions, ...contentActions.slice(-1)]

	return (
		<>
			<IconButton
				icon="ellipsis-horizontal"
				label={t("common.moreActions")}
				onPress={() => setIsOpen(true)}
			/>
			<ActionSheet visible={isOpen} actions={actions} onClose={() => setIsOpen(false)} />
		</>
	)
}
