import { useTranslation } from "react-i18next"
import { Tag } from "@/components/ui/Tag"
import type { RsvpAnswer } from "@/helpers/rsvps"

interface RsvpTagProps {
	answer: RsvpAnswer | null
}

export function RsvpTag({ answer }: RsvpTagProps) {
	const { t } = useTranslation()

	if (!answer) return <Tag tone="primary" label={t("events.rsvp.unanswered")} />
	if (answer === "no") return <Tag icon="close" label={t("events.rsvp.notAttending")} />
	return <Tag tone="success" icon="checkmark" label={t("events.rsvp.attending")} />
}
