import { Avatar } from "@/components/ui/Avatar"
import { IconTile } from "@/components/ui/IconTile"
import type { ClassChoice } from "@/hooks/useClassChoices"
import { useClassTone } from "@/hooks/useOwnChildren"

interface ClassChoiceTileProps {
	choice: ClassChoice
}

export function ClassChoiceTile({ choice: { status, schoolClass } }: ClassChoiceTileProps) {
	const tone = useClassTone([schoolClass.id])

	if (status === "locked") return <IconTile icon="lock-closed" tone="warning" />
	if (status === "past") return <IconTile icon="time" tone="info" />
	return <Avatar square name={schoolClass.label} tone={tone} />
}
