import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"
import { formatDeadline, isDeadlinePassed } from "@/helpers/eventDates"

interface RsvpDeadlineProps {
	deadline: string
	/** Highlights a deadline that has not passed. */
	isUnanswered: boolean
}

export function RsvpDeadline({ deadline, isUnanswered }: RsvpDeadlineProps) {
	const { t } = useTranslation()
	const isPassed = isDeadlinePassed(deadline)
	const color = isUnanswered && !isPassed ? "primary" : "muted"

	return (
		<View className="flex-row items-center gap-2">
			<Icon name="hourglass-outline" size={18} color={color} />
			<AppText variant="captionStrong" color={color} className="flex-1">
				{isPassed ? t("events.deadline.passedHint") : formatDeadline(deadline)}
			</AppText>
		</View>
	)
}
