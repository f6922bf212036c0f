import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { OperatorSection } from "@/components/settings/OperatorSection"
import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { LEGAL_SECTIONS } from "@/helpers/legal"
import type { RootScreenProps } from "@/types/navigation"

export function LegalScreen({ route }: RootScreenProps<"Legal">) {
	const { t } = useTranslation()
	const { document } = route.params

	return (
		<Screen header={<ScreenHeader title={t(`legal.${document}.title`)} />}>
			<ScrollContent>
				<Card className="gap-5">
					{LEGAL_SECTIONS[document].map((section) => (
						<View key={section} className="gap-1">
							<AppText role="heading" variant="heading">
								{t(`legal.${section}.title`)}
							</AppText>
							<AppText selectable>{t(`legal.${section}.text`)}</AppText>
						</View>
					))}
				</Card>
				<OperatorSection />
			</ScrollContent>
		</Screen>
	)
}
