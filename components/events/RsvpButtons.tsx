import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/Button"
import type { RsvpAnswer } from "@/helpers/rsvps"

const OPTIONS = [
	{ answer: "yes", icon: "checkmark" },
	{ answer: "no", icon: "close" },
] as const

interface RsvpButtonsProps {
	childName: string
	value: RsvpAnswer | null
	onChange: (answer: RsvpAnswer) => void
}

export function RsvpButtons({ childName, value, onChange }: RsvpButtonsProps) {
	const { t } = useTranslation()

	return (
		<View role="radiogroup" className="grow flex-row gap-2">
			{OPTIONS.map(({ answer, icon }) => (
				<Button
					key={answer}
					small
					role="radio"
					aria-checked={answer === value}
					aria-label={t(`events.rsvp.${answer}Label`, { name: childName })}
					variant={answer === value ? "primary" : "secondary"}
					icon={icon}
					label={t(`events.rsvp.${answer}`)}
					onPress={() => onChange(answer)}
					className="grow"
				/>
			))}
		</View>
	)
}
