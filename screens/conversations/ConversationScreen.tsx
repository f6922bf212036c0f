import type { FlashListRef } from "@shopify/flash-list"
import { useRef } from "react"
import { ConversationFallback } from "@/components/conversations/ConversationFallback"
import { MessageList } from "@/components/conversations/thread/MessageList"
import { ThreadFooter } from "@/components/conversations/thread/ThreadFooter"
import { ThreadHeader } from "@/components/conversations/thread/ThreadHeader"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { Screen } from "@/components/ui/Screen"
import type { ThreadRow } from "@/helpers/thread"
import { useConversation } from "@/hooks/useConversations"
import { useReadStates } from "@/hooks/useReadStates"
import { useSyncStatus } from "@/hooks/useSyncStatus"
import type { RootScreenProps } from "@/types/navigation"

export function ConversationScreen({ route }: RootScreenProps<"Conversation">) {
	const { conversationId, targetSequenceNumber } = route.params
	const conversation = useConversation(conversationId)
	const readState = useReadStates()?.[conversationId]
	const { isFirstLoad } = useSyncStatus()
	const listRef = useRef<FlashListRef<ThreadRow>>(null)

	if (!conversation || !readState || isFirstLoad) {
		return (
			<ConversationFallback conversationId={conversationId} isReading={conversation !== null} />
		)
	}

	return (
		<Screen
			header={<ThreadHeader conversation={conversation} />}
			banner={<SyncBanner />}
			footer={
				<ThreadFooter
					conversation={conversation}
					onSend={() => listRef.current?.scrollToEnd({ animated: false })}
				/>
			}
		>
			<MessageList
				key={targetSequenceNumber}
				ref={listRef}
				conversation={conversation}
				readState={readState}
				targetSequenceNumber={targetSequenceNumber}
			/>
		</Screen>
	)
}
