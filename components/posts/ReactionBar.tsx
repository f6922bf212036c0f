import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PendingMark } from "@/components/sync/PendingMark"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { Chip } from "@/components/ui/Chip"
import { applyReaction } from "@/helpers/reactions"
import { useEnqueuePostWrite } from "@/hooks/useEnqueuePostWrite"
import { useIsOnline } from "@/hooks/useIsOnline"
import { usePendingWrites } from "@/hooks/usePendingWrites"
import type { ReactionEmoji } from "@/types/api"
import type { Post } from "@/types/posts"
import { ReactionChip } from "./ReactionChip"
import { ReactionPicker } from "./ReactionPicker"

interface ReactionBarProps {
	post: Post
	/** Shown at the end of the row. */
	children?: ReactNode
}

export function ReactionBar({ post, children }: ReactionBarProps) {
	const { t } = useTranslation()
	const enqueue = useEnqueuePostWrite(post)
	const isOnline = useIsOnline()
	const [isPickerOpen, setIsPickerOpen] = useState(false)
	const write = usePendingWrites("reaction").find(({ postId }) => postId === post.id)
	const { reactions, myReaction } = write
		? applyReaction(post.engagement, write.emoji)
		: post.engagement

	function handleSelect(emoji: ReactionEmoji) {
		setIsPickerOpen(false)
		void enqueue({ kind: "reaction", postId: post.id, emoji: emoji === myReaction ? null : emoji })
	}

	if (post.isReadOnly && reactions.length === 0 && !children) return null

	return (
		<View className="gap-2">
			<View className="-my-1 flex-row flex-wrap items-center gap-x-1.5">
				{reactions.map((reaction) => (
					<ReactionChip
						key={reaction.emoji}
						reaction={reaction}
						selected={reaction.emoji === myReaction}
						disabled={post.isReadOnly}
						onPress={() => handleSelect(reaction.emoji)}
					/>
				))}
				{!post.isReadOnly && (
					<Chip
						icon="happy-outline"
						label={reactions.length > 0 ? "+" : t("reactions.add")}
						aria-label={t("reactions.add")}
						onPress={() => setIsPickerOpen(true)}
					/>
				)}
				{!!children && <View className="grow items-end">{children}</View>}
			</View>
			{/* Online, the mark would only flash and shift the content under it. */}
			{write && (write.isFailed || !isOnline) && <PendingMark write={write} />}
			<BottomSheet
				visible={isPickerOpen}
				title={t("reactions.pickerTitle")}
				onClose={() => setIsPickerOpen(false)}
			>
				<ReactionPicker selectedEmoji={myReaction} onSelect={handleSelect} />
			</BottomSheet>
		</View>
	)
}
