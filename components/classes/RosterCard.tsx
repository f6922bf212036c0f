import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import { Chip } from "@/components/ui/Chip"
import { Tag } from "@/components/ui/Tag"
import { useSession } from "@/contexts/SessionContext"
import { getFullName } from "@/helpers/names"
import type { RosterEntry } from "@/helpers/roster"
import { BirthdayTag } from "./BirthdayTag"
import { PersonAvatar } from "./PersonAvatar"

interface RosterCardProps {
	entry: RosterEntry
	showBirthday: boolean
	onGuardianPress: (guardianId: string) => void
}

export function RosterCard({ entry, showBirthday, onGuardianPress }: RosterCardProps) {
	const { t } = useTranslation()
	const { userId } = useSession()
	const { child, guardians } = entry

	return (
		<Card className="mb-3 flex-row gap-3">
			<PersonAvatar person={child} />
			<View className="-mb-1 flex-1">
				<View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
					<AppText variant="bodyStrong" className="max-w-full grow">
						{getFullName(child)}
					</AppText>
					<View className="max-w-full flex-row flex-wrap gap-1">
						{showBirthday && <BirthdayTag birthday={child.birthday} />}
						{child.isOwn && <Tag tone="accent" label={t("classList.ownChild")} />}
						{child.hidden && <Tag icon="eye-off" label={t("classList.hiddenChild")} />}
					</View>
				</View>
				<View className="flex-row flex-wrap gap-x-1.5">
					{guardians.map((guardian) => (
						<Chip
							key={guardian.id}
							label={
								guardian.id === userId
									? t("classList.self", { name: guardian.firstName })
									: getFullName(guardian)
							}
							onPress={() => onGuardianPress(guardian.id)}
						/>
					))}
				</View>
			</View>
		</Card>
	)
}
