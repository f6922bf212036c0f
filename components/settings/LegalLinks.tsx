import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/ui/ListCard"
import { LEGAL_DOCUMENTS } from "@/helpers/legal"
import { SettingsRow } from "./SettingsRow"

const ICONS = {
	privacy: { icon: "shield-checkmark", tone: "success" },
	terms: { icon: "document-text", tone: "info" },
} as const

export function LegalLinks() {
	const { t } = useTranslation()
	const navigation = useNavigation()

	return (
		<ListCard>
			{LEGAL_DOCUMENTS.map((document) => (
				<SettingsRow
					key={document}
					{...ICONS[document]}
					title={t(`legal.${document}.title`)}
					onPress={() => navigation.navigate("Legal", { document })}
				/>
			))}
		</ListCard>
	)
}
