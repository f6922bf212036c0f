import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Icon } from "@/components/ui/Icon"
import { ListItem } from "@/components/ui/ListItem"
import { useSession } from "@/contexts/SessionContext"
import { formatNames, getFullName } from "@/helpers/names"
import type { Person } from "@/types/api"

interface PollVoterRowProps {
	optionText: string
	voters: Person[]
}

export function PollVoterRow({ optionText, voters }: PollVoterRowProps) {
	const { t } = useTranslation()
	const { userId } = useSession()
	const [isExpanded, setIsExpanded] = useState(false)
	const names = voters.map((voter) =>
		voter.id === userId ? t("polls.ownName") : getFullName(voter),
	)
	if (voters.length === 1) return <ListItem title={optionText} subtitle={names[0]} />

	return (
		<ListItem
			title={optionText}
			subtitle={formatNames(names)}
			subtitleLines={isExpanded ? undefined : 1}
			aria-expanded={isExpanded}
			onPress={() => setIsExpanded(!isExpanded)}
		>
			<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="muted" />
		</ListItem>
	)
}
