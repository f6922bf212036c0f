import { useTranslation } from "react-i18next"
import { Tag } from "@/components/ui/Tag"
import { listRepeatedPairs, type Grouping } from "@/helpers/friendGroups"
import { useScreenReaderMessage } from "@/hooks/useScreenReaderMessage"

interface RepeatedPairTagProps {
	groups: Grouping
	earlierGroups: Grouping
}

export function RepeatedPairTag({ groups, earlierGroups }: RepeatedPairTagProps) {
	const { t } = useTranslation()
	const count = groups.flatMap((childIds) => listRepeatedPairs(childIds, earlierGroups)).length
	const hasRepeats = count > 0
	const label = hasRepeats
		? t("friendGroups.editor.repeatedPairs", { count })
		: t("friendGroups.editor.noRepeatedPairs")
	useScreenReaderMessage(label)

	return (
		<Tag
			tone={hasRepeats ? "warning" : "success"}
			icon={hasRepeats ? "repeat" : "checkmark"}
			label={label}
			className="self-center"
		/>
	)
}
