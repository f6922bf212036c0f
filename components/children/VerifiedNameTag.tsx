import { useTranslation } from "react-i18next"
import { Tag } from "@/components/ui/Tag"

export function VerifiedNameTag() {
	const { t } = useTranslation()

	return <Tag tone="success" icon="shield-checkmark" label={t("children.verifiedName")} />
}
