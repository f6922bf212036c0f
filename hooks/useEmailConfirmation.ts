import { useTranslation } from "react-i18next"
import { showToast } from "@/lib/toast"
import { useMutation } from "./useMutation"

interface EmailConfirmation {
	/** Sends a confirmation link to the profile's saved e-mail address. */
	sendConfirmation: () => void
	isSending: boolean
}

export function useEmailConfirmation(): EmailConfirmation {
	const { t } = useTranslation()
	const { mutate, isMutating } = useMutation((api) => api.POST("/me/email-confirmation"), {
		onSuccess: () => showToast(t("profile.confirmationSent"), "success"),
	})

	return { sendConfirmation: mutate, isSending: isMutating }
}
