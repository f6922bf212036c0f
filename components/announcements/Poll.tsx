import { isEqual } from "es-toolkit"
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PendingMark } from "@/components/sync/PendingMark"
import { AppText } from "@/components/ui/AppText"
import { selectOption } from "@/helpers/polls"
import { useEnqueuePostWrite } from "@/hooks/useEnqueuePostWrite"
import { usePoll } from "@/hooks/usePoll"
import type { AnnouncementEntity, PollResult } from "@/types/api"
import { PollOptionRow } from "./PollOptionRow"

export interface PollProps {
	announcement: AnnouncementEntity
	storedPoll: PollResult
}

export function Poll({ announcement, storedPoll }: PollProps) {
	const { t } = useTranslation()
	const enqueue = useEnqueuePostWrite(announcement)
	const { poll, write } = usePoll(announcement.id, storedPoll)

	async function handleSelect(optionIndex: number) {
		const optionIndexes = selectOption(poll, optionIndex)
		if (isEqual(optionIndexes, poll.myOptionIndexes)) return
		if (await enqueue({ kind: "vote", announcementId: announcement.id, optionIndexes })) {
			void impactAsync(ImpactFeedbackStyle.Light)
		}
	}

	return (
		<View className="gap-1.5">
			{poll.options.map((option, index) => (
				<PollOptionRow
					// A recycled list item must not animate its bars from another poll's result.
					key={`${announcement.id}:${index}`}
					option={option}
					voterCount={poll.voterCount}
					multi={poll.multi}
					checked={poll.myOptionIndexes.includes(index)}
					disabled={announcement.isReadOnly}
					onPress={() => void handleSelect(index)}
				/>
			))}
			{write && <PendingMark write={write} />}
			{!write && !announcement.isReadOnly && (
				<AppText variant="caption" color="muted">
					{poll.multi ? t("polls.multiHint") : t("polls.singleHint")}
				</AppText>
			)}
		</View>
	)
}
