import { orderBy } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { SectionFallback } from "@/components/sync/SectionFallback"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useStoredResource } from "@/hooks/useStoredResource"
import { DeviceRow } from "./DeviceRow"

export function DeviceSection() {
	const { t } = useTranslation()
	const { data, errorMessage, retry } = useStoredResource("deviceSessions", (api) =>
		api.GET("/auth/sessions"),
	)

	return (
		<>
			<SectionTitle title={t("account.devices")} />
			{data ? (
				<ListCard>
					{orderBy(data.sessions, ["isCurrent", "createdAt"], ["desc"]).map((device) => (
						<DeviceRow key={device.id} device={device} onSignedOut={retry} />
					))}
				</ListCard>
			) : (
				<SectionFallback errorMessage={errorMessage} rowCount={1} onRetry={retry} />
			)}
		</>
	)
}
