import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { LegalLinks } from "@/components/settings/LegalLinks"
import { OperatorSection } from "@/components/settings/OperatorSection"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { Logo } from "@/components/ui/Logo"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { APP_VERSION } from "@/helpers/appVersion"
import { openLink } from "@/services/device/links"

const LICENCE_URL = "https://data.norge.no/nlod/no/2.0"

export function AboutScreen() {
	const { t } = useTranslation()

	return (
		<Screen header={<ScreenHeader title={t("about.title")} />}>
			<ScrollContent>
				<View className="items-center">
					<Logo size={120} />
					<AppText variant="caption" color="muted" selectable>
						{t("about.version", { version: APP_VERSION })}
					</AppText>
				</View>
				<LegalLinks />
				<OperatorSection />
				<SectionTitle title={t("about.registerTitle")} />
				<Card className="pb-1">
					<AppText>{t("about.registerCredit")}</AppText>
					<Button
						variant="text"
						small
						role="link"
						className="self-start"
						icon="open-outline"
						label={t("about.openLicence")}
						onPress={() => openLink(LICENCE_URL)}
					/>
				</Card>
			</ScrollContent>
		</Screen>
	)
}
