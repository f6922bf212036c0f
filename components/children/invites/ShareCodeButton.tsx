import { useTranslation } from "react-i18next"
import { Share } from "react-native"
import { Button } from "@/components/ui/Button"
import type { PhoneInviteText } from "@/helpers/invites"
import { showErrorToast } from "@/services/api/errors"

interface ShareCodeButtonProps {
	inviteText: PhoneInviteText
	small?: boolean
}

export function ShareCodeButton({ inviteText, small }: ShareCodeButtonProps) {
	const { t } = useTranslation()
	const message = t("children.invite.shareMessage", inviteText)

	return (
		<Button
			small={small}
			icon="share-outline"
			label={t("children.invite.share")}
			onPress={() => Share.share({ message }).catch(showErrorToast)}
		/>
	)
}
