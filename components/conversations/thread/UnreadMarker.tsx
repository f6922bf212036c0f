import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"

export function UnreadMarker() {
	const { t } = useTranslation()

	return (
		<View className="flex-row items-center gap-3 pb-3 pt-0.5">
			<View className="h-px flex-1 bg-primary" />
			<AppText role="heading" variant="smallStrong" color="primary">
				{t("conversations.thread.newMessages")}
			</AppText>
			<View className="h-px flex-1 bg-primary" />
		</View>
	)
}
