import type { OwnChild } from "@/hooks/useOwnChildren"
import type { PlacementEntity } from "@/types/api"

export interface PlacementItemProps {
	placement: PlacementEntity
	child: OwnChild
}
