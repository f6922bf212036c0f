import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { DividedList } from "@/components/ui/DividedList"
import { Tag } from "@/components/ui/Tag"
import { listChildrenById } from "@/helpers/friendGroups"
import { useEntity } from "@/hooks/useEntities"
import type { ChildEntity, PublishedFriendGroup } from "@/types/api"
import { HostRow } from "./HostRow"

interface OwnGroupCardProps {
	group: PublishedFriendGroup
	classChildren: ChildEntity[]
}

export function OwnGroupCard({ group, classChildren }: OwnGroupCardProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const conversation = useEntity("conversation", group.conversationId ?? undefined)

	return (
		<Card>
			<View className="flex-row flex-wrap items-center gap-x-2">
				<AppText role="heading" variant="heading" className="max-w-full grow">
					{t("friendGroups.name", { number: group.number })}
				</AppText>
				<Tag tone="success" label={t("friendGroups.ownGroup")} />
			</View>
			<AppText variant="caption" color="muted" className="mt-1">
				{t("friendGroups.hostOrder")}
			</AppText>
			<DividedList>
				{listChildrenById(classChildren, group.childIds).map((child, index) => (
					<HostRow key={child.id} child={child} hostNumber={index + 1} />
				))}
			</DividedList>
			<View className="mt-1 flex-row flex-wrap gap-2">
				{conversation && (
					<Button
						small
						variant="tonal"
						icon="chatbubble"
						label={t("friendGroups.openConversation")}
						className="grow"
						onPress={() => navigation.navigate("Conversation", { conversationId: conversation.id })}
					/>
				)}
				<Button
					small
					icon="calendar"
					label={t("friendGroups.invite")}
					className="grow"
					onPress={() => navigation.navigate("EventEditor", { friendGroupId: group.id })}
				/>
			</View>
		</Card>
	)
}
