import { useTranslation } from "react-i18next"
import { DeviceSection } from "@/components/settings/DeviceSection"
import { ExportRow } from "@/components/settings/ExportRow"
import { ProviderSection } from "@/components/settings/ProviderSection"
import { SettingsRow } from "@/components/settings/SettingsRow"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { ListCard } from "@/components/ui/ListCard"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SectionTitle } from "@/components/ui/SectionTitle"
import type { RootScreenProps } from "@/types/navigation"

export function AccountScreen({ navigation }: RootScreenProps<"Account">) {
	const { t } = useTranslation()

	return (
		<Screen
			header={<ScreenHeader title={t("account.title")} />}
			banner={<OfflineNotice variant="strip" />}
		>
			<ScrollContent>
				<ProviderSection />
				<DeviceSection />
				<SectionTitle title={t("account.data")} />
				<ListCard>
					<ExportRow />
					<SettingsRow
						icon="trash"
						tone="danger"
						title={t("account.deletion.title")}
						titleColor="danger"
						onPress={() => navigation.navigate("DeleteAccount")}
					/>
				</ListCard>
			</ScrollContent>
		</Screen>
	)
}
