import { FlashList } from "@shopify/flash-list"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { GuardianSheet } from "@/components/classes/GuardianSheet"
import { ConversationFallback } from "@/components/conversations/ConversationFallback"
import { ConversationOverview } from "@/components/conversations/settings/ConversationOverview"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Avatar } from "@/components/ui/Avatar"
import { ListCardRow } from "@/components/ui/ListCardRow"
import { ListItem } from "@/components/ui/ListItem"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { useSession } from "@/contexts/SessionContext"
import { getFullName, sortByName } from "@/helpers/names"
import { useConversation } from "@/hooks/useConversations"
import { useDescribeGuardian } from "@/hooks/useDescribeGuardian"
import type { Person } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function ConversationSettingsScreen({ route }: RootScreenProps<"ConversationSettings">) {
	const { t } = useTranslation()
	const { userId } = useSession()
	const conversation = useConversation(route.params.conversationId)
	const describeGuardian = useDescribeGuardian()
	const [guardianId, setGuardianId] = useState<string | null>(null)

	if (!conversation) {
		return (
			<ConversationFallback
				conversationId={route.params.conversationId}
				isReading={conversation === undefined}
			/>
		)
	}

	const members = sortByName(conversation.members, getFullName)
	const classId = conversation.schoolClass?.id

	function renderMember(member: Person) {
		const name = getFullName(member)
		const isUser = member.id === userId
		const { summary } = describeGuardian(member.id, classId)

		return (
			<ListItem
				title={isUser ? t("conversations.settings.ownName", { name }) : name}
				subtitle={summary}
				leading={<Avatar name={name} id={member.id} size={40} />}
				onPress={summary && !isUser ? () => setGuardianId(member.id) : undefined}
			/>
		)
	}

	return (
		<Screen
			header={<ScreenHeader title={t("conversations.settings.title")} />}
			banner={<OfflineNotice variant="strip" message={t("conversations.settings.offline")} />}
		>
			<FlashList
				data={members}
				keyExtractor={({ id }) => id}
				contentContainerStyle={{ padding: 16 }}
				ListHeaderComponent={<ConversationOverview conversation={conversation} />}
				renderItem={({ item, index }) => (
					<ListCardRow first={index === 0} last={index === members.length - 1}>
						{renderMember(item)}
					</ListCardRow>
				)}
			/>
			<GuardianSheet
				guardianId={guardianId}
				classId={classId}
				onClose={() => setGuardianId(null)}
			/>
		</Screen>
	)
}
