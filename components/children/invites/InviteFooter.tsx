import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { MAX_FIXED_FONT_SCALE } from "@/helpers/theme"
import { useIsOnline } from "@/hooks/useIsOnline"

interface InviteFooterProps {
	childName: string
	label: string
	isSubmitting: boolean
	onSubmit: () => void
}

export function InviteFooter({ childName, label, isSubmitting, onSubmit }: InviteFooterProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()

	return (
		<>
			<AppText
				variant="caption"
				maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
				color="muted"
				className="text-center"
			>
				{t("children.invite.rights", { childName })}
			</AppText>
			<Button label={label} loading={isSubmitting} disabled={!isOnline} onPress={onSubmit} />
		</>
	)
}
