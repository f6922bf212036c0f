import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { IconTile } from "@/components/ui/IconTile"
import { getFullName } from "@/helpers/names"
import type { DuplicateChild } from "@/helpers/roster"

export function DuplicateChildCard({ ownChild, guardianToInvite }: DuplicateChild) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const childId = ownChild.id

	return (
		<Card className="gap-3">
			<View className="flex-row items-center gap-3">
				<IconTile icon="copy" tone="info" />
				<AppText variant="bodyStrong" className="flex-1">
					{t("classList.duplicate.title", { name: ownChild.firstName })}
				</AppText>
			</View>
			<AppText variant="caption" color="muted">
				{guardianToInvite
					? t("classList.duplicate.inviteMessage", { name: getFullName(guardianToInvite) })
					: t("classList.duplicate.deleteMessage")}
			</AppText>
			{guardianToInvite && (
				<Button
					small
					label={t("classList.duplicate.invite", { name: guardianToInvite.firstName })}
					onPress={() =>
						navigation.navigate("InviteGuardian", { childId, guardianId: guardianToInvite.id })
					}
				/>
			)}
			<Button
				small
				variant="secondary"
				label={t("classList.duplicate.delete")}
				onPress={() => navigation.navigate("ChildDetail", { childId })}
			/>
		</Card>
	)
}
