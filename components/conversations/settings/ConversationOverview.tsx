import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import { Notice } from "@/components/ui/Notice"
import { SectionTitle } from "@/components/ui/SectionTitle"
import type { TitledConversation } from "@/helpers/conversations"
import { useConversationSubtitle } from "@/hooks/useConversationSubtitle"
import { ConversationAvatar } from "../ConversationAvatar"
import { ReadOnlyNotice } from "../thread/ReadOnlyNotice"
import { ConversationActions } from "./ConversationActions"

interface ConversationOverviewProps {
	conversation: TitledConversation
}

/** Everything above the member list. */
export function ConversationOverview({ conversation }: ConversationOverviewProps) {
	const { t } = useTranslation()
	const subtitle = useConversationSubtitle(conversation)
	const { title, kind, isReadOnly } = conversation

	return (
		<View className="gap-3 pb-2">
			<Card className="items-center gap-2">
				<ConversationAvatar conversation={conversation} size={64} />
				<View className="max-w-full">
					<AppText role="heading" variant="title" className="text-center">
						{title}
					</AppText>
					{!!subtitle && (
						<AppText color="muted" className="text-center">
							{subtitle}
						</AppText>
					)}
				</View>
			</Card>
			{isReadOnly ? (
				<ReadOnlyNotice conversation={conversation} />
			) : (
				<ConversationActions conversation={conversation} />
			)}
			{kind === "class" && !isReadOnly && (
				<Notice message={t("conversations.settings.classHint")} />
			)}
			<SectionTitle title={t("conversations.settings.members")} />
		</View>
	)
}
