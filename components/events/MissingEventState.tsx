import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/EmptyState"

export function MissingEventState() {
	const { t } = useTranslation()
	const navigation = useNavigation()

	return (
		<EmptyState
			illustration="calendar"
			title={t("events.detail.missingTitle")}
			message={t("events.detail.missingMessage")}
			action={{
				label: t("events.detail.showCalendar"),
				onPress: () => navigation.navigate("Tabs", { screen: "EventList" }, { pop: true }),
			}}
		/>
	)
}
