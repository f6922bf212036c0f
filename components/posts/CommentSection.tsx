import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { BlockedContent } from "@/components/safety/BlockedContent"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useBlockedUserIds } from "@/hooks/useBlockedUserIds"
import { useComments } from "@/hooks/useComments"
import type { Post } from "@/types/posts"
import { CommentRow } from "./CommentRow"

const PAGE_SIZE = 30

interface CommentSectionProps {
	post: Post
}

export function CommentSection({ post }: CommentSectionProps) {
	const { t } = useTranslation()
	const comments = useComments(post.id)
	const blockedUserIds = useBlockedUserIds()
	const [limit, setLimit] = useState(PAGE_SIZE)
	if (!comments) return null

	return (
		<View className="gap-3">
			<SectionTitle title={t("comments.title")} />
			{comments.length === 0 && (
				<AppText color="muted" className="px-1">
					{t("comments.empty")}
				</AppText>
			)}
			{comments.length > limit && (
				<Button
					variant="text"
					small
					label={t("comments.showEarlier", { count: Math.min(comments.length - limit, PAGE_SIZE) })}
					onPress={() => setLimit(limit + PAGE_SIZE)}
				/>
			)}
			{comments.slice(-limit).map((comment) => (
				<BlockedContent
					// Unlike `id`, this key stays the same when a queued comment is stored.
					key={`${comment.author.id}:${comment.clientId}`}
					kind="comment"
					contentId={comment.id}
					isBlocked={blockedUserIds.has(comment.author.id)}
				>
					<CommentRow comment={comment} />
				</BlockedContent>
			))}
		</View>
	)
}
