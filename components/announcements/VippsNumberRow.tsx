import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { ListItem } from "@/components/ui/ListItem"
import { formatPhoneNumber } from "@/helpers/phone"
import { copyText } from "@/services/device/clipboard"

interface VippsNumberRowProps {
	vippsNumber: string
}

export function VippsNumberRow({ vippsNumber }: VippsNumberRowProps) {
	const { t } = useTranslation()

	return (
		<ListItem title={formatPhoneNumber(vippsNumber)} subtitle={t("collections.number")}>
			<Button
				variant="tonal"
				small
				icon="copy-outline"
				label={t("collections.copy")}
				aria-label={t("collections.copyNumber")}
				onPress={() => copyText(vippsNumber.replace("+47", ""))}
			/>
		</ListItem>
	)
}
