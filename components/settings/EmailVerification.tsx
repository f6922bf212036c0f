import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { useEmailConfirmation } from "@/hooks/useEmailConfirmation"
import { VerificationStatus } from "./VerificationStatus"

interface EmailVerificationProps {
	isVerified: boolean
}

export function EmailVerification({ isVerified }: EmailVerificationProps) {
	const { t } = useTranslation()
	const { sendConfirmation, isSending } = useEmailConfirmation()

	return (
		<>
			<VerificationStatus
				isVerified={isVerified}
				unverifiedHint={t("profile.unverifiedEmailHint")}
			/>
			{!isVerified && (
				<Button
					variant="tonal"
					small
					icon="mail"
					label={t("profile.sendConfirmation")}
					loading={isSending}
					onPress={sendConfirmation}
					className="self-start"
				/>
			)}
		</>
	)
}
