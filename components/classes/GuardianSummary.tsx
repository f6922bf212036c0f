import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Avatar } from "@/components/ui/Avatar"
import { Tag } from "@/components/ui/Tag"
import { getFullName } from "@/helpers/names"
import { useDescribeGuardian } from "@/hooks/useDescribeGuardian"
import { useEntities } from "@/hooks/useEntities"
import type { GuardianEntity } from "@/types/api"

interface GuardianSummaryProps {
	guardian: GuardianEntity
	classId?: string | null
}

export function GuardianSummary({ guardian, classId }: GuardianSummaryProps) {
	const { t } = useTranslation()
	const describeGuardian = useDescribeGuardian()
	const { summary } = describeGuardian(guardian.id, classId)
	const isClassContact = useEntities("councilRole")
		?.filter(({ role, person }) => role === "classContact" && person.id === guardian.id)
		.some((role) => !classId || role.classId === classId)

	return (
		<View className="items-center gap-1">
			<Avatar id={guardian.id} name={getFullName(guardian)} size={76} />
			<AppText role="heading" variant="title" className="max-w-full text-center">
				{getFullName(guardian)}
			</AppText>
			{!!summary && (
				<AppText color="muted" className="max-w-full text-center">
					{summary}
				</AppText>
			)}
			{isClassContact && <Tag tone="accent" icon="ribbon" label={t("guardians.classContact")} />}
		</View>
	)
}
