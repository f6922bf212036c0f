import { useTranslation } from "react-i18next"
import { ActivityIndicator } from "react-native"
import { useColors } from "@/contexts/ThemeContext"
import type { ColorName } from "@/helpers/theme"

interface SpinnerProps {
	color?: ColorName
}

export function Spinner({ color = "primary" }: SpinnerProps) {
	const { t } = useTranslation()
	const colors = useColors()

	return <ActivityIndicator aria-label={t("common.loading")} color={colors[color]} />
}
