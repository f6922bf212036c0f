import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SwitchRow } from "@/components/ui/SwitchRow"
import type { AudienceSelection } from "@/helpers/audience"

interface AudienceFriendGroupSwitchProps {
	value: AudienceSelection
	onChange: (value: AudienceSelection) => void
}

export function AudienceFriendGroupSwitch({ value, onChange }: AudienceFriendGroupSwitchProps) {
	const { t } = useTranslation()
	if (!value.friendGroup) return null

	return (
		<View className="-mb-1 -mt-3">
			<SwitchRow
				title={t("friendGroups.name", { number: value.friendGroup.number })}
				subtitle={t("friendGroups.audienceHint")}
				value={value.scope === "friendGroup"}
				onChange={(isOn) =>
					onChange({ ...value, scope: isOn ? "friendGroup" : "classes", grades: [] })
				}
			/>
		</View>
	)
}
