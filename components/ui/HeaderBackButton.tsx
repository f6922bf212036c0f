import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { IconButton } from "./IconButton"

interface HeaderBackButtonProps {
	variant: "back" | "close"
	onPress?: () => void
}

export function HeaderBackButton({ variant, onPress }: HeaderBackButtonProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()

	return (
		<View className="-me-1 -ms-2.5">
			<IconButton
				variant="text"
				icon={variant === "back" ? "chevron-back" : "close"}
				label={t(`common.${variant}`)}
				onPress={onPress ?? navigation.goBack}
			/>
		</View>
	)
}
