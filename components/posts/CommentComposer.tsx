import { useEffect, useEffectEvent, useRef } from "react"
import { useTranslation } from "react-i18next"
import { MessageComposer, type ComposerContent } from "@/components/composer/MessageComposer"
import { Notice } from "@/components/ui/Notice"
import { usePendingComments } from "@/hooks/useComments"
import { useCopyDraftAction } from "@/hooks/useCopyDraftAction"
import { useEnqueuePostWrite } from "@/hooks/useEnqueuePostWrite"
import type { Post } from "@/types/posts"

interface CommentComposerProps {
	post: Post
	/** Called once the new comment has rendered, so that the screen can scroll to it. */
	onSent?: () => void
}

export function CommentComposer({ post, onSent }: CommentComposerProps) {
	const { t } = useTranslation()
	const enqueue = useEnqueuePostWrite(post)
	const copyAction = useCopyDraftAction(post.id)
	const hasSent = useRef(false)
	const lastClientId = usePendingComments(post.id).at(-1)?.clientId
	const handleQueued = useEffectEvent(() => onSent?.())

	useEffect(() => {
		if (lastClientId && hasSent.current) handleQueued()
	}, [lastClientId])

	function handleSend(content: ComposerContent) {
		hasSent.current = true
		return enqueue({ kind: "comment", postId: post.id, ...content })
	}

	if (post.isReadOnly) {
		return <Notice icon="lock-closed" message={t("comments.readOnly")} action={copyAction} />
	}
	return (
		<MessageComposer
			draftId={post.id}
			placeholder={t("comments.placeholder")}
			onSend={handleSend}
		/>
	)
}
