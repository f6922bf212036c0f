import { useTranslation } from "react-i18next"
import useSWRMutation from "swr/mutation"
import { DeletionSummary } from "@/components/settings/DeletionSummary"
import { ExportRow } from "@/components/settings/ExportRow"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { ListCard } from "@/components/ui/ListCard"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useConfirm } from "@/contexts/ConfirmContext"
import { useSession, useSessionManager } from "@/contexts/SessionContext"
import { useIsOnline } from "@/hooks/useIsOnline"
import { showToast } from "@/lib/toast"
import { showErrorToast } from "@/services/api/errors"
import { unwrap } from "@/services/api/unwrap"

export function DeleteAccountScreen() {
	const { t } = useTranslation()
	const confirm = useConfirm()
	const isOnline = useIsOnline()
	const { api, userId } = useSession()
	const { eraseUser } = useSessionManager()

	const { trigger, isMutating } = useSWRMutation(
		"deleteAccount",
		async () => {
			await unwrap(api.DELETE("/me"))
			await eraseUser(userId)
			showToast(t("account.deletion.done"), "success")
		},
		{ throwOnError: false, onError: showErrorToast },
	)

	async function handleDelete() {
		const isConfirmed = await confirm({
			title: t("account.deletion.confirmTitle"),
			message: t("account.deletion.confirmMessage"),
			confirmLabel: t("account.deletion.confirm"),
		})
		if (isConfirmed) await trigger()
	}

	return (
		<Screen
			header={<ScreenHeader title={t("account.deletion.title")} />}
			banner={<OfflineNotice variant="strip" />}
			footer={
				<Button
					variant="danger"
					label={t("account.deletion.action")}
					loading={isMutating}
					disabled={!isOnline}
					onPress={handleDelete}
				/>
			}
		>
			<ScrollContent>
				<DeletionSummary />
				<ListCard>
					<ExportRow />
				</ListCard>
			</ScrollContent>
		</Screen>
	)
}
