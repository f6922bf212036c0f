import { useTranslation } from "react-i18next"
import { ChoiceSheet } from "@/components/ui/ChoiceSheet"
import { useServices } from "@/contexts/ServicesContext"
import { LANGUAGES, type LanguageCode } from "@/lib/languages"
import { showErrorToast } from "@/services/api/errors"
import { storeLanguage } from "@/services/device/storedLanguage"

const OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, title: name }))

interface LanguageSheetProps {
	visible: boolean
	onSelect: (code: LanguageCode) => void
	onClose: () => void
}

/** Also stores the choice on the device, for the sign-in screen. */
export function LanguageSheet({ onSelect, ...sheetProps }: LanguageSheetProps) {
	const { t, i18n } = useTranslation()
	const { secureStorage } = useServices()

	async function handleSelect(code: LanguageCode) {
		await storeLanguage(secureStorage, "language", code).catch(showErrorToast)
		onSelect(code)
	}

	return (
		<ChoiceSheet
			title={t("settings.language")}
			options={OPTIONS}
			selectedValue={i18n.language}
			onSelect={handleSelect}
			{...sheetProps}
		/>
	)
}
