import { Avatar } from "@/components/ui/Avatar"
import { IconTile } from "@/components/ui/IconTile"
import type { ClassMembership } from "@/hooks/useClassMemberships"
import { useClassTone } from "@/hooks/useOwnChildren"

interface ClassMembershipTileProps {
	membership: ClassMembership
}

export function ClassMembershipTile({
	membership: { status, schoolClass },
}: ClassMembershipTileProps) {
	const tone = useClassTone([schoolClass.id])

	if (status === "locked") return <IconTile icon="lock-closed" tone="warning" />
	if (status === "past") return <IconTile icon="time" tone="info" />
	return <Avatar square name={schoolClass.label} tone={tone} />
}
