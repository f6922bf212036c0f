import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import type { ShareLevel } from "@/types/api"

const SHARE_LEVELS: ShareLevel[] = ["hidden", "class", "school"]

interface ShareLevelPickerProps {
	value: ShareLevel
	onChange: (shareLevel: ShareLevel) => void
}

export function ShareLevelPicker({ value, onChange }: ShareLevelPickerProps) {
	const { t } = useTranslation()

	return (
		<>
			<SectionTitle title={t("shareLevel.title")} />
			<View role="radiogroup" aria-label={t("shareLevel.title")}>
				<ListCard>
					{SHARE_LEVELS.map((shareLevel) => (
						<ChoiceRow
							key={shareLevel}
							title={t(`shareLevel.${shareLevel}.label`)}
							subtitle={t(`shareLevel.${shareLevel}.description`)}
							checked={shareLevel === value}
							onPress={() => onChange(shareLevel)}
						/>
					))}
				</ListCard>
			</View>
		</>
	)
}
