import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"
import { formatDeadline, isDeadlinePassed } from "@/helpers/eventDates"

interface RsvpDeadlineProps {
	deadline: string
}

export function RsvpDeadline({ deadline }: RsvpDeadlineProps) {
	const { t } = useTranslation()
	const isPassed = isDeadlinePassed(deadline)
	const color = isPassed ? "muted" : "primary"

	return (
		<View className="flex-row items-center gap-2">
			<Icon name="hourglass-outline" size={18} color={color} />
			<AppText variant="captionStrong" color={color} className="flex-1">
				{isPassed ? t("events.deadline.passedHint") : formatDeadline(deadline)}
			</AppText>
		</View>
	)
}
