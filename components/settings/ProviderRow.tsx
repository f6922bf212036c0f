import { useTranslation } from "react-i18next"
import useSWRMutation from "swr/mutation"
import { Button } from "@/components/ui/Button"
import { Tag } from "@/components/ui/Tag"
import { useServices } from "@/contexts/ServicesContext"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import { showToast } from "@/lib/toast"
import { authorizeProvider } from "@/services/session/authorization"
import type { CodeExchange, ProviderLink } from "@/types/api"
import { SettingsRow } from "./SettingsRow"

const PROVIDERS = {
	vipps: { name: "Vipps", icon: "wallet", tone: "warning" },
	bankid: { name: "BankID", icon: "finger-print", tone: "accent" },
} as const

interface ProviderRowProps {
	link: ProviderLink
	onLinked: () => void
}

export function ProviderRow({ link, onLinked }: ProviderRowProps) {
	const { t } = useTranslation()
	const { apiUrl } = useServices()
	const isOnline = useIsOnline()
	const { name, icon, tone } = PROVIDERS[link.provider]

	const { mutate: linkIdentity, errorMessage } = useMutation(
		(api, body: CodeExchange) => api.POST("/auth/identities", { body }),
		{
			onSuccess() {
				showToast(t("account.linkSucceeded", { name }), "success")
				onLinked()
			},
		},
	)
	const { trigger, isMutating } = useSWRMutation(
		["linkProvider", link.provider],
		async () => {
			const grant = await authorizeProvider(apiUrl, link.provider)
			if (grant) await linkIdentity(grant)
		},
		{ throwOnError: false, onError: () => showToast(t("account.linkFailed", { name }), "error") },
	)

	return (
		<SettingsRow icon={icon} tone={tone} title={name} subtitle={errorMessage ?? undefined}>
			{link.isLinked ? (
				<Tag label={t("account.linked")} tone="success" icon="checkmark" />
			) : (
				<Button
					variant="tonal"
					small
					label={t("account.link")}
					aria-label={t("account.linkLabel", { name })}
					loading={isMutating}
					disabled={!isOnline}
					onPress={() => void trigger()}
				/>
			)}
		</SettingsRow>
	)
}
