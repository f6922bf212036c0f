import { useEntity } from "@/hooks/useEntities"
import { GuardianPanel, type GuardianPanelProps } from "./GuardianPanel"

interface GuardianSheetProps extends Omit<GuardianPanelProps, "guardian"> {
	/** The sheet is closed while this is null, or is not the id of a stored guardian. */
	guardianId: string | null
}

export function GuardianSheet({ guardianId, ...panelProps }: GuardianSheetProps) {
	const guardian = useEntity("guardian", guardianId)

	return guardian ? <GuardianPanel guardian={guardian} {...panelProps} /> : null
}
