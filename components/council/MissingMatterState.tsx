import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/EmptyState"

export function MissingMatterState() {
	const { t } = useTranslation()
	return (
		<EmptyState
			illustration="council"
			title={t("council.matter.missingTitle")}
			message={t("council.matter.missingMessage")}
		/>
	)
}
