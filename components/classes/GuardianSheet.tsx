import { View } from "react-native"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { useSession } from "@/contexts/SessionContext"
import { useEntity } from "@/hooks/useEntities"
import { ContactActions } from "./ContactActions"
import { ContactDetails } from "./ContactDetails"
import { GuardianSummary } from "./GuardianSummary"

interface GuardianSheetProps {
	/** The sheet is closed while this is null. */
	guardianId: string | null
	/** The class to describe the guardian by. */
	classId?: string | null
	onClose: () => void
}

export function GuardianSheet({ guardianId, classId, onClose }: GuardianSheetProps) {
	const { userId } = useSession()
	const guardian = useEntity("guardian", guardianId)
	if (!guardian) return null

	const isSelf = guardian.id === userId
	return (
		<BottomSheet visible onClose={onClose}>
			<View className="gap-4">
				<GuardianSummary guardian={guardian} classId={classId} />
				{!isSelf && <ContactActions guardian={guardian} onClose={onClose} />}
				<ContactDetails guardian={guardian} />
			</View>
		</BottomSheet>
	)
}
