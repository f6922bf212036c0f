import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { memoize } from "es-toolkit"
import * as Haptics from "expo-haptics"
import { useCallback, useMemo, useState, type RefObject } from "react"
import { useTranslation } from "react-i18next"
import { View, type NativeScrollEvent } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import { IconButton } from "@/components/ui/IconButton"
import { formatDay } from "@/helpers/dates"
import { getFirstName, getFullName } from "@/helpers/names"
import {
	buildThreadRows,
	mergeMessages,
	type ThreadMessage,
	type ThreadRow,
} from "@/helpers/thread"
import { useBlockedUserIds } from "@/hooks/useBlockedUserIds"
import { useDescribeGuardian } from "@/hooks/useDescribeGuardian"
import { useMessageHistory } from "@/hooks/useMessageHistory"
import { usePendingWrites } from "@/hooks/usePendingWrites"
import { useProfile } from "@/hooks/useProfile"
import { useReadTracking } from "@/hooks/useReadTracking"
import type { ReadState } from "@/services/database/conversations"
import type { ConversationEntity } from "@/types/api"
import { EmptyThread } from "./EmptyThread"
import { HistoryHeader } from "./HistoryHeader"
import { MessageActionSheet } from "./MessageActionSheet"
import { MessageRow } from "./MessageRow"

/** The distance from the end that counts as the bottom, as a fraction of the list's height. */
const BOTTOM_THRESHOLD = 0.2
const SCROLL_ANCHORING = {
	startRenderingFromBottom: true,
	autoscrollToBottomThreshold: BOTTOM_THRESHOLD,
	// During an animation the list is not at the bottom, so a second message would end the following.
	animateAutoScrollToBottom: false,
}

interface MessageListProps {
	conversation: ConversationEntity
	readState: ReadState
	/** The message to open at and highlight. By default the list opens at its end. */
	targetSequenceNumber?: number
	ref: RefObject<FlashListRef<ThreadRow> | null>
}

export function MessageList({
	conversation,
	readState,
	targetSequenceNumber,
	ref,
}: MessageListProps) {
	const { t } = useTranslation()
	const isMotionReduced = useReducedMotion()
	const profile = useProfile()
	const describeGuardian = useDescribeGuardian()
	const blockedUserIds = useBlockedUserIds()
	const pendingWrites = usePendingWrites("message")
	const [isAtBottom, setIsAtBottom] = useState(!targetSequenceNumber)
	const [selectedMessage, setSelectedMessage] = useState<ThreadMessage | null>(null)
	const readSnapshot = useReadTracking(readState, isAtBottom)
	const { messages, status, loadOlderMessages } = useMessageHistory(
		conversation,
		targetSequenceNumber ?? readState.lastSequenceNumber,
	)

	const rows = useMemo(() => {
		const writes = pendingWrites.filter((write) => write.conversationId === conversation.id)
		return messages && buildThreadRows(mergeMessages(messages, writes, profile), readSnapshot)
	}, [messages, pendingWrites, conversation.id, profile, readSnapshot])

	const getChildNames = useMemo(
		() =>
			memoize((senderId: string) => describeGuardian(senderId, conversation.classId).childNames),
		[describeGuardian, conversation.classId],
	)

	function getSenderLabel({ sender, isOwn }: ThreadMessage): string | undefined {
		if (isOwn || conversation.kind === "direct") return undefined
		const childNames = getChildNames(sender.id)
		return childNames ? `${getFirstName(sender)} · ${childNames}` : getFullName(sender)
	}

	function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
		const distance = contentSize.height - layoutMeasurement.height - contentOffset.y
		setIsAtBottom(distance <= layoutMeasurement.height * BOTTOM_THRESHOLD)
	}

	const handleLongPress = useCallback((message: ThreadMessage) => {
		void Haptics.selectionAsync()
		setSelectedMessage(message)
	}, [])

	if (!rows) return null
	if (rows.length === 0) return <EmptyThread conversation={conversation} />

	const targetRow = targetSequenceNumber
		? rows.find(({ message }) => message.sequenceNumber === targetSequenceNumber)
		: undefined

	return (
		<>
			<FlashList
				// A target before a gap in the stored messages appears only once the gap is fetched.
				key={targetRow?.message.key}
				initialScrollIndex={targetRow && rows.indexOf(targetRow)}
				ref={ref}
				testID="message-list"
				data={rows}
				keyExtractor={({ message }) => message.key}
				getItemType={({ message }) => (message.photo ? "photo" : "text")}
				maintainVisibleContentPosition={SCROLL_ANCHORING}
				onStartReached={loadOlderMessages}
				onStartReachedThreshold={1}
				// A thread that fits on the screen has no scroll events.
				onEndReached={() => setIsAtBottom(true)}
				onEndReachedThreshold={BOTTOM_THRESHOLD}
				onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				ListHeaderComponent={
					<HistoryHeader
						status={status}
						hasJoinedLater={conversation.firstSequenceNumber > 1}
						onLoad={loadOlderMessages}
					/>
				}
				renderItem={({ item }) => (
					<MessageRow
						row={item}
						dayLabel={item.isFirstOfDay ? formatDay(item.message.sentAt) : undefined}
						senderLabel={getSenderLabel(item.message)}
						isBlocked={blockedUserIds.has(item.message.sender.id)}
						isHighlighted={item === targetRow}
						onLongPress={handleLongPress}
					/>
				)}
			/>
			{!isAtBottom && (
				<View className="absolute bottom-3 end-4 rounded-full border border-border bg-surface">
					<IconButton
						variant="text"
						icon="chevron-down"
						label={t("conversations.thread.scrollToLatest")}
						count={readState.unreadCount}
						onPress={() => ref.current?.scrollToEnd({ animated: !isMotionReduced })}
					/>
				</View>
			)}
			{selectedMessage && (
				<MessageActionSheet
					message={selectedMessage}
					isReadOnly={conversation.isReadOnly}
					onClose={() => setSelectedMessage(null)}
				/>
			)}
		</>
	)
}
