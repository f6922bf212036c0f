import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/ui/ListCard"
import { Notice } from "@/components/ui/Notice"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { Spinner } from "@/components/ui/Spinner"
import { applyOwnChoice } from "@/helpers/polls"
import { usePoll } from "@/hooks/usePoll"
import { useProfile } from "@/hooks/useProfile"
import { useStoredResource } from "@/hooks/useStoredResource"
import type { PollProps } from "./Poll"
import { PollVoterRow } from "./PollVoterRow"

export function PollVoterSection({ announcement, storedPoll }: PollProps) {
	const { t } = useTranslation()
	const profile = useProfile()
	const { poll } = usePoll(announcement.id, storedPoll)
	const needsVoters = storedPoll.voterCount > 0 && storedPoll.options.some(({ voters }) => !voters)
	const { data, errorMessage, retry } = useStoredResource(
		`voters:${announcement.id}`,
		(api) =>
			api.GET("/announcements/{announcement_id}/voters", {
				params: { path: { announcement_id: announcement.id } },
			}),
		{ enabled: needsVoters, version: storedPoll },
	)
	if (poll.voterCount === 0) return null

	const isLoaded = !needsVoters || !!data
	const rows = poll.options
		.map(({ text, voters }, index) => ({
			optionText: text,
			voters: applyOwnChoice(
				voters ?? data?.votersByOption[index] ?? [],
				profile,
				poll.myOptionIndexes.includes(index),
			),
		}))
		.filter(({ voters }) => voters.length > 0)

	return (
		<>
			<SectionTitle title={t("polls.voterCount", { count: poll.voterCount })} />
			{isLoaded && (
				<ListCard>
					{rows.map((row) => (
						<PollVoterRow key={row.optionText} {...row} />
					))}
				</ListCard>
			)}
			{!isLoaded && !errorMessage && <Spinner />}
			{!isLoaded && !!errorMessage && (
				<Notice
					tone="warning"
					message={t("polls.votersUnavailable")}
					action={{ label: t("common.retry"), onPress: retry }}
				/>
			)}
		</>
	)
}
