import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"

export function RestrictedClassNotice() {
	const { t } = useTranslation()

	return (
		<Notice
			icon="shield-half"
			title={t("classList.restricted.title")}
			message={t("classList.restricted.message")}
		/>
	)
}
