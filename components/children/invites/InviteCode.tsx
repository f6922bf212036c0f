import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"

interface InviteCodeProps {
	code: string
}

export function InviteCode({ code }: InviteCodeProps) {
	const { t } = useTranslation()

	return (
		<View className="items-center rounded-field bg-accent-tint px-6 py-2">
			<AppText variant="smallStrong" color="accent">
				{t("children.invite.code")}
			</AppText>
			<AppText selectable variant="largeTitle" color="accent" className="tracking-[4px]">
				{code}
			</AppText>
		</View>
	)
}
