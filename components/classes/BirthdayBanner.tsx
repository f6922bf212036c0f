import { isEqual, partition } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import {
	formatBirthday,
	formatBirthdayHeadline,
	isBirthdayUpcoming,
	sortByNextBirthday,
} from "@/helpers/birthdays"
import { formatNames } from "@/helpers/names"
import type { ChildEntity } from "@/types/api"
import { BalloonDrawing } from "./BalloonDrawing"

interface BirthdayBannerProps {
	classChildren: ChildEntity[]
}

export function BirthdayBanner({ classChildren }: BirthdayBannerProps) {
	const { t } = useTranslation()
	const sortedChildren = sortByNextBirthday(classChildren)
	const birthday = sortedChildren[0]?.birthday
	if (!birthday || !isBirthdayUpcoming(birthday)) return null

	const [firstChildren, [nextChild]] = partition(sortedChildren, (child) =>
		isEqual(child.birthday, birthday),
	)
	const names = formatNames(firstChildren.map(({ firstName }) => firstName))

	return (
		<View className="flex-row items-center gap-3 rounded-card bg-warning-tint px-5 py-3.5">
			<BalloonDrawing />
			<View className="flex-1">
				<AppText variant="bodyStrong">{formatBirthdayHeadline(names, birthday)}</AppText>
				{nextChild && (
					<AppText variant="caption" color="muted">
						{t("birthdays.next", {
							name: nextChild.firstName,
							date: formatBirthday(nextChild.birthday),
						})}
					</AppText>
				)}
			</View>
		</View>
	)
}
