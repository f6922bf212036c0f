import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import type { SheetAction } from "@/components/ui/ActionSheet"
import type { RootStackParamList } from "@/types/navigation"

export function useReportAction(target: RootStackParamList["Report"]): SheetAction {
	const { t } = useTranslation()
	const navigation = useNavigation()

	return {
		label: t(`safety.report.title.${target.targetType}`),
		icon: "flag-outline",
		onPress: () => navigation.navigate("Report", target),
	}
}
