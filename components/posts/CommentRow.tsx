import { isEqual } from "es-toolkit"
import { memo } from "react"
import { View } from "react-native"
import { PhotoStrip } from "@/components/photos/PhotoStrip"
import { PendingMark } from "@/components/sync/PendingMark"
import { AppText } from "@/components/ui/AppText"
import { Avatar } from "@/components/ui/Avatar"
import { LinkedText } from "@/components/ui/LinkedText"
import type { PostComment } from "@/helpers/comments"
import { getFullName } from "@/helpers/names"
import { formatPostTime } from "@/helpers/posts"
import { getToneById } from "@/helpers/theme"
import { useMinuteRefresh } from "@/hooks/useMinuteRefresh"
import { CommentMenuButton } from "./CommentMenuButton"
import { WithheldPhotosNotice } from "./WithheldPhotosNotice"

interface CommentRowProps {
	comment: PostComment
}

export const CommentRow = memo(function CommentRow({ comment }: CommentRowProps) {
	const { author, text, photo, write } = comment
	useMinuteRefresh()

	return (
		<View className="flex-row items-start gap-2">
			<Avatar name={getFullName(author)} id={author.id} size={36} />
			<View className="flex-1 gap-1 rounded-button border border-border bg-surface px-3.5 py-2.5">
				<View className="flex-row flex-wrap items-center gap-x-2 pe-7">
					<AppText variant="captionStrong" color={getToneById(author.id)} className="max-w-full">
						{getFullName(author)}
					</AppText>
					{!write && (
						<AppText variant="small" color="muted">
							{formatPostTime(comment)}
						</AppText>
					)}
				</View>
				{!!text && <LinkedText selectable text={text} />}
				{photo && <PhotoStrip photos={[photo]} />}
				{comment.isPhotoWithheld && <WithheldPhotosNotice />}
				{write ? <PendingMark write={write} /> : <CommentMenuButton comment={comment} />}
			</View>
		</View>
	)
}, isEqual)
