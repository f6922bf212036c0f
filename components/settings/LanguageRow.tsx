import { useState } from "react"
import { useTranslation } from "react-i18next"
import { getLanguageName } from "@/helpers/languages"
import { useEnqueue } from "@/hooks/useEnqueue"
import { LanguageSheet } from "./LanguageSheet"
import { SettingsRow } from "./SettingsRow"

export function LanguageRow() {
	const { t, i18n } = useTranslation()
	const enqueue = useEnqueue()
	const [isSheetOpen, setIsSheetOpen] = useState(false)

	return (
		<>
			<SettingsRow
				icon="language"
				tone="info"
				title={t("settings.language")}
				value={getLanguageName(i18n.language)}
				onPress={() => setIsSheetOpen(true)}
			/>
			<LanguageSheet
				visible={isSheetOpen}
				onSelect={(locale) => enqueue({ kind: "preferences", changes: { locale } })}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	)
}
