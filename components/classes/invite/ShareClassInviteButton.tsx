import { useTranslation } from "react-i18next"
import { Share } from "react-native"
import { Button } from "@/components/ui/Button"
import { showErrorToast } from "@/services/api/errors"
import type { ClassInviteDetails, ClassSummary } from "@/types/api"

interface ShareClassInviteButtonProps {
	schoolClass: ClassSummary
	invite: ClassInviteDetails
}

export function ShareClassInviteButton({ schoolClass, invite }: ShareClassInviteButtonProps) {
	const { t } = useTranslation()
	const message = t("classInvite.shareMessage", {
		className: schoolClass.label,
		schoolName: schoolClass.schoolName,
		url: invite.url,
		code: invite.code,
	})

	return (
		<Button
			icon="share-outline"
			label={t("classInvite.share")}
			onPress={() => Share.share({ message }).catch(showErrorToast)}
		/>
	)
}
