import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { useSession } from "@/contexts/SessionContext"
import type { GuardianEntity } from "@/types/api"
import { ContactActions } from "./ContactActions"
import { ContactDetails } from "./ContactDetails"
import { GuardianMenu } from "./GuardianMenu"
import { GuardianSummary } from "./GuardianSummary"

export interface GuardianPanelProps {
	guardian: GuardianEntity
	/** The class to describe the guardian by. */
	classId?: string | null
	onClose: () => void
}

export function GuardianPanel({ guardian, classId, onClose }: GuardianPanelProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const isSelf = useSession().userId === guardian.id
	const [isMenuOpen, setIsMenuOpen] = useState(false)
	if (isMenuOpen) return <GuardianMenu guardian={guardian} onClose={onClose} />

	function handleChangeSharing() {
		onClose()
		navigation.navigate("PrivacySettings")
	}

	return (
		<BottomSheet visible onClose={onClose}>
			<View className="gap-4">
				<GuardianSummary guardian={guardian} classId={classId} />
				{isSelf ? (
					<Button
						variant="secondary"
						label={t("guardians.changeSharing")}
						onPress={handleChangeSharing}
					/>
				) : (
					<>
						<ContactActions guardian={guardian} onClose={onClose} />
						<ContactDetails guardian={guardian} />
						<View className="absolute end-0 top-0">
							<IconButton
								icon="ellipsis-horizontal"
								label={t("common.moreActions")}
								onPress={() => setIsMenuOpen(true)}
							/>
						</View>
					</>
				)}
			</View>
		</BottomSheet>
	)
}
