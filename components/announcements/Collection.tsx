import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { DividedList } from "@/components/ui/DividedList"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import { useSession } from "@/contexts/SessionContext"
import type { AnnouncementEntity, CollectionDetails } from "@/types/api"
import { PaymentCheckbox } from "./PaymentCheckbox"
import { VippsNumberRow } from "./VippsNumberRow"

interface CollectionProps {
	announcement: AnnouncementEntity
	collection: CollectionDetails
}

export function Collection({ announcement, collection }: CollectionProps) {
	const { t } = useTranslation()
	const { userId } = useSession()
	const { suggestedAmount, vippsNumber } = collection
	const isNumberWithheld = !vippsNumber && !announcement.isReadOnly

	return (
		<View className="rounded-field border border-border px-3">
			<DividedList>
				<ListItem
					title={t("collections.title")}
					subtitle={t("collections.suggestedAmount", { amount: suggestedAmount })}
					leading={<IconTile icon="gift" tone="success" />}
				/>
				{!!vippsNumber && <VippsNumberRow vippsNumber={vippsNumber} />}
				{announcement.author.id !== userId && (
					<PaymentCheckbox announcement={announcement} collection={collection} />
				)}
				<AppText variant="small" color="muted" className="py-3">
					{isNumberWithheld ? t("collections.numberWithheld") : t("collections.disclaimer")}
				</AppText>
			</DividedList>
		</View>
	)
}
