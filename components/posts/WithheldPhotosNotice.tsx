import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"

export function WithheldPhotosNotice() {
	const { t } = useTranslation()
	return <Notice icon="eye-off" message={t("posts.photosWithheld")} />
}
