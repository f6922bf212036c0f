import { useNavigation } from "@react-navigation/native"
import { isEqual } from "es-toolkit"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { ListCardRow } from "@/components/ui/ListCardRow"
import { SectionTitle } from "@/components/ui/SectionTitle"
import type { ConversationListRow } from "@/helpers/conversationList"
import { useMinuteRefresh } from "@/hooks/useMinuteRefresh"
import { ConversationListItem } from "./ConversationListItem"

export const ConversationRow = memo(function ConversationRow({
	conversation,
	section,
	isFirst,
	isLast,
}: ConversationListRow) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	useMinuteRefresh()

	return (
		<>
			{isFirst && (
				<SectionTitle title={t(`conversations.list.sections.${section}`)} className="mb-2 mt-3" />
			)}
			<ListCardRow first={isFirst} last={isLast}>
				<ConversationListItem
					conversation={conversation}
					onPress={() => navigation.navigate("Conversation", { conversationId: conversation.id })}
				/>
			</ListCardRow>
		</>
	)
}, isEqual)
