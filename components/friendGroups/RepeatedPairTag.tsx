import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Tag } from "@/components/ui/Tag"
import { listRepeatedPairs, type Grouping } from "@/helpers/friendGroups"

interface RepeatedPairTagProps {
	groups: Grouping
	earlierGroups: Grouping
}

export function RepeatedPairTag({ groups, earlierGroups }: RepeatedPairTagProps) {
	const { t } = useTranslation()
	const count = groups.flatMap((childIds) => listRepeatedPairs(childIds, earlierGroups)).length

	return (
		<View role="status" aria-live="polite" className="items-center">
			{count > 0 ? (
				<Tag
					tone="warning"
					icon="repeat"
					label={t("friendGroups.editor.repeatedPairs", { count })}
				/>
			) : (
				<Tag tone="success" icon="checkmark" label={t("friendGroups.editor.noRepeatedPairs")} />
			)}
		</View>
	)
}
