import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { useConfirm } from "@/contexts/ConfirmContext"
import { useSessionManager } from "@/contexts/SessionContext"
import { useUnsentWriteCount } from "@/hooks/usePendingWrites"

export function SignOutButton() {
	const { t } = useTranslation()
	const confirm = useConfirm()
	const { signOut } = useSessionManager()
	const unsentCount = useUnsentWriteCount()

	async function handlePress() {
		const warning = unsentCount > 0 && t("session.unsentWarning", { count: unsentCount })
		const isConfirmed = await confirm({
			title: t("session.signOutTitle"),
			message: [warning, t("session.signOutMessage")].filter(Boolean).join("\n\n"),
			confirmLabel: warning ? t("session.signOutAnyway") : t("session.signOutConfirm"),
		})
		if (isConfirmed) await signOut()
	}

	return <Button variant="dangerText" label={t("session.signOut")} onPress={handlePress} />
}
