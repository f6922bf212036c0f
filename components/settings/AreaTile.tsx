import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import type { IconName } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import type { Tone } from "@/helpers/theme"

interface AreaTileProps {
	icon: IconName
	tone: Tone
	label: string
	onPress: () => void
}

export function AreaTile({ icon, tone, label, onPress }: AreaTileProps) {
	return (
		<Card
			aria-label={label}
			onPress={onPress}
			className="min-w-[30%] max-w-full grow items-center gap-1.5 px-1 py-3.5"
		>
			<IconTile icon={icon} tone={tone} size={50} />
			<AppText variant="captionStrong" className="text-center">
				{label}
			</AppText>
		</Card>
	)
}
