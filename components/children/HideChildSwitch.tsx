import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import { SwitchRow } from "@/components/ui/SwitchRow"

interface HideChildSwitchProps {
	value: boolean
	disabled?: boolean
	onChange: (isHidden: boolean) => void
}

export function HideChildSwitch(props: HideChildSwitchProps) {
	const { t } = useTranslation()

	return (
		<Card className="pt-1">
			<SwitchRow title={t("children.hide.title")} {...props} />
			<AppText variant="caption" color="muted">
				{t("children.hide.explanation")}
			</AppText>
		</Card>
	)
}
