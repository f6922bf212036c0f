import { clsx } from "clsx"
import { isEqual } from "es-toolkit"
import { memo } from "react"
import { View } from "react-native"
import { BlockedContent } from "@/components/safety/BlockedContent"
import { PendingMark } from "@/components/sync/PendingMark"
import { AppText } from "@/components/ui/AppText"
import { Avatar } from "@/components/ui/Avatar"
import { getFullName } from "@/helpers/names"
import type { ThreadMessage, ThreadRow } from "@/helpers/thread"
import { DeletedMessage } from "./DeletedMessage"
import { MessageContent } from "./MessageContent"
import { UnreadMarker } from "./UnreadMarker"

interface MessageRowProps {
	row: ThreadRow
	dayLabel: string | undefined
	/** "Marte · Sofie". Without it the row has no avatar either. */
	senderLabel: string | undefined
	isBlocked: boolean
	isHighlighted: boolean
	onLongPress: (message: ThreadMessage) => void
}

// Each database read returns new objects, so only a deep comparison spares the unchanged rows.
export const MessageRow = memo(function MessageRow({
	row,
	dayLabel,
	senderLabel,
	isBlocked,
	isHighlighted,
	onLongPress,
}: MessageRowProps) {
	const { message, isGroupEnd } = row
	const { sender, pendingWrite } = message

	return (
		<View
			testID="message-row"
			className={clsx(
				"px-4",
				isGroupEnd ? "pb-2.5" : "pb-0.5",
				isHighlighted && "bg-warning-tint pt-1",
			)}
		>
			{!!dayLabel && (
				<AppText
					role="heading"
					variant="smallStrong"
					color="muted"
					className="pb-2 pt-1.5 text-center"
				>
					{dayLabel}
				</AppText>
			)}
			{row.isFirstUnread && <UnreadMarker />}
			<View
				className={clsx("flex-row items-end gap-2", message.isOwn ? "justify-end ps-14" : "pe-8")}
			>
				{!!senderLabel && (
					<View className="w-8">
						{isGroupEnd && <Avatar name={getFullName(sender)} id={sender.id} size={32} />}
					</View>
				)}
				{message.isDeleted ? (
					<DeletedMessage />
				) : (
					<BlockedContent kind="message" contentId={message.id} isBlocked={isBlocked}>
						<MessageContent
							row={row}
							senderLabel={senderLabel}
							onLongPress={() => onLongPress(message)}
						/>
					</BlockedContent>
				)}
			</View>
			{pendingWrite && isGroupEnd && (
				<View className="items-end pt-1">
					<PendingMark write={pendingWrite} />
				</View>
			)}
		</View>
	)
}, isEqual)
