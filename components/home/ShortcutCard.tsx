import { useNavigation } from "@react-navigation/native"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Card } from "@/components/ui/Card"
import { TileButton } from "@/components/ui/TileButton"

export const ShortcutCard = memo(function ShortcutCard() {
	const { t } = useTranslation()
	const navigation = useNavigation()

	return (
		<Card className="flex-row flex-wrap gap-x-2 gap-y-3 px-2 py-3">
			{/* Long labels wrap the pairs into two rows. */}
			<View className="max-w-full grow flex-row gap-2">
				<TileButton
					className="min-w-[38%] shrink grow"
					label={t("home.newEvent")}
					icon="calendar"
					tone="primary"
					onPress={() => navigation.navigate("EventEditor")}
				/>
				<TileButton
					className="min-w-[38%] shrink grow"
					label={t("home.newAnnouncement")}
					icon="megaphone"
					tone="warning"
					onPress={() => navigation.navigate("AnnouncementEditor")}
				/>
			</View>
			<View className="max-w-full grow flex-row gap-2">
				<TileButton
					className="min-w-[38%] shrink grow"
					label={t("tabs.conversations")}
					icon="chatbubbles"
					tone="info"
					onPress={() => navigation.navigate("Tabs", { screen: "ConversationList" })}
				/>
				<TileButton
					className="min-w-[38%] shrink grow"
					label={t("home.classList")}
					icon="people"
					tone="success"
					onPress={() => navigation.navigate("ClassList")}
				/>
			</View>
		</Card>
	)
})
