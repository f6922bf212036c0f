import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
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
			<AppText variant="caption" color="muted" className="text-center">
				{t("children.invite.rights", { childName })}
			</AppText>
			<Button label={label} loading={isSubmitting} disabled={!isOnline} onPress={onSubmit} />
		</>
	)
}
