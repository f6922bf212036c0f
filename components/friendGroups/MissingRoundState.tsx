import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/EmptyState"

export function MissingRoundState() {
	const { t } = useTranslation()
	return (
		<EmptyState
			illustration="friends"
			title={t("friendGroups.missingTitle")}
			message={t("friendGroups.missingMessage")}
		/>
	)
}
