import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/EmptyState"

export function MissingAnnouncementState() {
	const { t } = useTranslation()
	const navigation = useNavigation()

	return (
		<EmptyState
			illustration="search"
			title={t("announcements.missingTitle")}
			message={t("errors.forbidden")}
			action={{ label: t("common.back"), onPress: () => navigation.goBack() }}
		/>
	)
}
