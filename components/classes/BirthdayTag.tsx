import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Tag } from "@/components/ui/Tag"
import { formatBirthdayCountdown, isBirthdayUpcoming } from "@/helpers/birthdays"
import type { Birthday } from "@/types/api"

interface BirthdayTagProps {
	birthday: Birthday
}

/** Renders nothing unless the birthday is upcoming. */
export function BirthdayTag({ birthday }: BirthdayTagProps) {
	const { t } = useTranslation()
	if (!isBirthdayUpcoming(birthday)) return null

	const countdown = formatBirthdayCountdown(birthday)
	return (
		<View accessible aria-label={t("birthdays.tagLabel", { countdown })}>
			<Tag tone="warning" icon="gift" label={countdown} />
		</View>
	)
}
