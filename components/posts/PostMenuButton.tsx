import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ActionSheet } from "@/components/ui/ActionSheet"
import { IconButton } from "@/components/ui/IconButton"
import { useContentActions, type ContentHandlers } from "@/hooks/useContentActions"
import type { Post } from "@/types/posts"

interface PostMenuButtonProps extends ContentHandlers {
	post: Post
}

export function PostMenuButton({ post, ...handlers }: PostMenuButtonProps) {
	const { t } = useTranslation()
	const [isOpen, setIsOpen] = useState(false)
	const actions = useContentActions(post.type, post, handlers)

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
