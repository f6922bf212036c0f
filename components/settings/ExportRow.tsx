import { useTranslation } from "react-i18next"
import useSWRMutation from "swr/mutation"
import { Spinner } from "@/components/ui/Spinner"
import { useServices } from "@/contexts/ServicesContext"
import { useSession } from "@/contexts/SessionContext"
import { formatIsoDate } from "@/helpers/dates"
import { useIsOnline } from "@/hooks/useIsOnline"
import { showToast } from "@/lib/toast"
import { SettingsRow } from "./SettingsRow"

export function ExportRow() {
	const { t } = useTranslation()
	const { apiUrl, fileSharing } = useServices()
	const { token } = useSession()
	const isOnline = useIsOnline()

	const { trigger, isMutating } = useSWRMutation(
		"exportAccount",
		() =>
			fileSharing.shareRemoteFile({
				url: `${apiUrl}/me/export`,
				headers: { Authorization: `Bearer ${token}` },
				name: `ransel-${formatIsoDate(new Date())}.zip`,
				mimeType: "application/zip",
			}),
		{ throwOnError: false, onError: () => showToast(t("account.exportFailed"), "error") },
	)

	return (
		<SettingsRow
			icon="download"
			tone="info"
			title={t("account.export")}
			subtitle={t("account.exportHint")}
			aria-busy={isMutating}
			disabled={isMutating || !isOnline}
			onPress={() => void trigger()}
		>
			{isMutating && <Spinner />}
		</SettingsRow>
	)
}
