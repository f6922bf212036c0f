import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"

export function DeletedMessage() {
	const { t } = useTranslation()

	return (
		<View className="shrink flex-row items-center gap-1.5 rounded-[20px] border border-muted/30 px-3.5 py-2">
			<Icon name="trash-outline" size={14} color="muted" />
			<AppText variant="caption" color="muted" className="shrink">
				{t("conversations.deletedMessage")}
			</AppText>
		</View>
	)
}
