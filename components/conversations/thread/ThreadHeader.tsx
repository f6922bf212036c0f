import { useNavigation } from "@react-navigation/native"
import { isEqual } from "es-toolkit"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { IconButton } from "@/components/ui/IconButton"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import type { TitledConversation } from "@/helpers/conversations"
import { useConversationSubtitle } from "@/hooks/useConversationSubtitle"
import { ConversationAvatar } from "../ConversationAvatar"

interface ThreadHeaderProps {
	conversation: TitledConversation
}

export const ThreadHeader = memo(function ThreadHeader({ conversation }: ThreadHeaderProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const subtitle = useConversationSubtitle(conversation)

	return (
		<ScreenHeader
			title={conversation.title}
			subtitle={subtitle}
			leading={<ConversationAvatar conversation={conversation} size={44} />}
			actions={
				<IconButton
					icon="information-circle-outline"
					label={t("conversations.settings.title")}
					onPress={() =>
						navigation.navigate("ConversationSettings", { conversationId: conversation.id })
					}
				/>
			}
		/>
	)
}, isEqual)
