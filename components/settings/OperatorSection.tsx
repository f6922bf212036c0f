import { useTranslation } from "react-i18next"
import useSWR from "swr"
import { SectionFallback } from "@/components/sync/SectionFallback"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useServices } from "@/contexts/ServicesContext"
import { createApiClient } from "@/services/api/client"
import { getErrorMessage } from "@/services/api/errors"
import { unwrap } from "@/services/api/unwrap"
import { openLink } from "@/services/device/links"
import type { Operator } from "@/types/api"
import { SettingsRow } from "./SettingsRow"

/** Shows who runs the server. Needs no session. */
export function OperatorSection() {
	const { t } = useTranslation()
	const { apiUrl } = useServices()
	const { data, error, mutate } = useSWR<Operator, unknown>("operator", () =>
		unwrap(createApiClient(apiUrl).GET("/operator")),
	)

	return (
		<>
			<SectionTitle title={t("about.operator")} />
			{data ? (
				<ListCard>
					<SettingsRow
						icon="mail"
						tone="primary"
						title={data.name}
						subtitle={data.email}
						onPress={() => openLink(`mailto:${data.email}`)}
					/>
				</ListCard>
			) : (
				<SectionFallback
					errorMessage={error ? getErrorMessage(error) : null}
					rowCount={1}
					onRetry={() => void mutate()}
				/>
			)}
		</>
	)
}
