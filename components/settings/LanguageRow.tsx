import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useEnqueue } from "@/hooks/useEnqueue"
import { getLanguage } from "@/lib/languages"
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
				value={getLanguage(i18n.language).name}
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
