import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { useEmailConfirmation } from "@/hooks/useEmailConfirmation"

interface EmailNoticeProps {
	/** The unverified address, if the profile has one. */
	email: string | null
}

export function EmailNotice({ email }: EmailNoticeProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { sendConfirmation } = useEmailConfirmation()

	return email ? (
		<Notice
			icon="mail"
			message={t("notifications.email.unverified", { email })}
			action={{ label: t("profile.sendConfirmation"), onPress: sendConfirmation }}
		/>
	) : (
		<Notice
			icon="mail"
			message={t("notifications.email.missing")}
			action={{
				label: t("notifications.email.add"),
				onPress: () => navigation.navigate("Profile"),
			}}
		/>
	)
}
