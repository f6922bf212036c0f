import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { LanguageSheet } from "@/components/settings/LanguageSheet"
import { Button } from "@/components/ui/Button"
import { LEGAL_DOCUMENTS } from "@/helpers/legal"
import { getLanguage } from "@/lib/languages"
import type { LanguageCode } from "@/lib/languages"

interface SignInLinksProps {
	onLanguageSelect: (code: LanguageCode) => void
}

export function SignInLinks({ onLanguageSelect }: SignInLinksProps) {
	const { t, i18n } = useTranslation()
	const navigation = useNavigation()
	const [isSheetOpen, setIsSheetOpen] = useState(false)

	return (
		<View className="flex-row flex-wrap justify-center gap-x-5">
			<Button
				variant="text"
				small
				icon="language"
				label={getLanguage(i18n.language).name}
				accessibilityHint={t("settings.language")}
				onPress={() => setIsSheetOpen(true)}
			/>
			{LEGAL_DOCUMENTS.map((document) => (
				<Button
					key={document}
					variant="text"
					small
					label={t(`settings.${document}`)}
					onPress={() => navigation.navigate("Legal", { document })}
				/>
			))}
			<LanguageSheet
				visible={isSheetOpen}
				onSelect={onLanguageSelect}
				onClose={() => setIsSheetOpen(false)}
			/>
		</View>
	)
}
