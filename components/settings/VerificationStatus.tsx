import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Tag } from "@/components/ui/Tag"

interface VerificationStatusProps {
	isVerified: boolean
	unverifiedHint: string
}

export function VerificationStatus({ isVerified, unverifiedHint }: VerificationStatusProps) {
	const { t } = useTranslation()
	if (isVerified) {
		return (
			<Tag label={t("profile.verified")} tone="success" icon="checkmark" className="self-start" />
		)
	}

	return (
		<>
			<Tag label={t("profile.unverified")} tone="warning" className="self-start" />
			<AppText variant="caption" color="muted">
				{unverifiedHint}
			</AppText>
		</>
	)
}
