import { useTranslation } from "react-i18next"
import { SectionFallback } from "@/components/sync/SectionFallback"
import { AppText } from "@/components/ui/AppText"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useStoredResource } from "@/hooks/useStoredResource"
import { ProviderRow } from "./ProviderRow"

export function ProviderSection() {
	const { t } = useTranslation()
	const { data, errorMessage, retry } = useStoredResource("providerLinks", (api) =>
		api.GET("/auth/identities"),
	)

	return (
		<>
			<SectionTitle title={t("account.providers")} />
			{data ? (
				<ListCard>
					{data.providers.map((link) => (
						<ProviderRow key={link.provider} link={link} onLinked={retry} />
					))}
				</ListCard>
			) : (
				<SectionFallback errorMessage={errorMessage} rowCount={2} onRetry={retry} />
			)}
			{data?.providers.some((link) => !link.isLinked) && (
				<AppText variant="caption" color="muted" className="px-1">
					{t("account.linkHint")}
				</AppText>
			)}
		</>
	)
}
