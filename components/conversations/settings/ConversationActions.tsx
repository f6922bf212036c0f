import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { IconTile } from "@/components/ui/IconTile"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import type { ConversationEntity } from "@/types/api"

const ICON_SIZE = 36

interface ConversationActionsProps {
	conversation: ConversationEntity
}

export function ConversationActions({ conversation }: ConversationActionsProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const isOnline = useIsOnline()
	const { id: conversationId, kind, name } = conversation
	const params = { path: { conversation_id: conversationId } }

	const muteMutation = useMutation((api, isMuted: boolean) =>
		api.PUT("/conversations/{conversation_id}/mute", { params, body: { isMuted } }),
	)
	const leaveMutation = useConfirmedMutation(
		{
			title: t("conversations.settings.leaveTitle"),
			message: t("conversations.settings.leaveMessage"),
			confirmLabel: t("conversations.settings.leaveConfirm"),
		},
		(api) => api.POST("/conversations/{conversation_id}/leave", { params }),
		{
			removedEntity: { type: "conversation", id: conversationId },
			onSuccess: () => navigation.navigate("Tabs", { screen: "ConversationList" }, { pop: true }),
		},
	)

	return (
		<ListCard>
			<SwitchRow
				title={t("conversations.settings.mute")}
				subtitle={t("conversations.settings.muteHint")}
				leading={<IconTile icon="notifications-off" tone="accent" size={ICON_SIZE} />}
				value={conversation.isMuted}
				disabled={!isOnline || muteMutation.isMutating}
				onChange={muteMutation.mutate}
			/>
			{kind === "group" && (
				<ListItem
					title={t("conversations.settings.rename")}
					leading={<IconTile icon="pencil" tone="info" size={ICON_SIZE} />}
					disabled={!isOnline}
					onPress={() =>
						navigation.navigate("RenameConversation", { conversationId, name: name ?? "" })
					}
				/>
			)}
			{kind !== "class" && (
				<ListItem
					title={t(
						kind === "group"
							? "conversations.picker.addTitle"
							: "conversations.settings.startGroup",
					)}
					leading={<IconTile icon="person-add" tone="success" size={ICON_SIZE} />}
					disabled={!isOnline}
					onPress={() => navigation.navigate("AddMembers", { conversationId })}
				/>
			)}
			{kind === "group" && (
				<ListItem
					title={t("conversations.settings.leave")}
					titleColor="danger"
					leading={<IconTile icon="exit" tone="danger" size={ICON_SIZE} />}
					showChevron={false}
					disabled={!isOnline || leaveMutation.isMutating}
					onPress={leaveMutation.mutate}
				/>
			)}
		</ListCard>
	)
}
