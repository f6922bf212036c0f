import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "./AppText"
import { Illustration } from "./Illustration"

interface LogoProps {
	size?: number
}

/** The satchel above the app's name. */
export function Logo({ size = 240 }: LogoProps) {
	const { t } = useTranslation()

	return (
		<View className="items-center gap-2">
			<Illustration name="satchel" size={size} />
			<AppText role="heading" variant="display" color="primary">
				{t("common.appName")}
			</AppText>
		</View>
	)
}
