import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ChoiceSheet } from "@/components/ui/ChoiceSheet"
import { useEnqueue } from "@/hooks/useEnqueue"
import { useProfile } from "@/hooks/useProfile"
import type { Theme } from "@/types/api"
import { SettingsRow } from "./SettingsRow"

const THEMES: Theme[] = ["system", "light", "dark"]

export function ThemeRow() {
	const { t } = useTranslation()
	const profile = useProfile()
	const enqueue = useEnqueue()
	const [isSheetOpen, setIsSheetOpen] = useState(false)

	return (
		<>
			<SettingsRow
				icon="moon"
				tone="accent"
				title={t("settings.theme")}
				value={t(`settings.themes.${profile.theme}`)}
				onPress={() => setIsSheetOpen(true)}
			/>
			<ChoiceSheet
				visible={isSheetOpen}
				title={t("settings.theme")}
				options={THEMES.map((theme) => ({ value: theme, title: t(`settings.themes.${theme}`) }))}
				selectedValue={profile.theme}
				onSelect={(theme) => enqueue({ kind: "preferences", changes: { theme } })}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	)
}
