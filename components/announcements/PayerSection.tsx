import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Avatar } from "@/components/ui/Avatar"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { Tag } from "@/components/ui/Tag"
import { getFullName, sortByName } from "@/helpers/names"
import { formatPhoneNumber } from "@/helpers/phone"
import { useDescribeGuardian } from "@/hooks/useDescribeGuardian"
import type { CollectionDetails } from "@/types/api"

interface PayerSectionProps {
	collection: CollectionDetails
}

export function PayerSection({ collection }: PayerSectionProps) {
	const { t } = useTranslation()
	const describeGuardian = useDescribeGuardian()
	const payments = sortByName(collection.payments, ({ payer }) => getFullName(payer))

	return (
		<>
			<SectionTitle title={t("collections.payerCount", { count: payments.length })} />
			<AppText variant="caption" color="muted" className="-mt-2 px-1">
				{t("collections.payersHint")}
			</AppText>
			{payments.length > 0 && (
				<ListCard>
					{payments.map(({ payer, vippsNumber }) => (
						<ListItem
							key={payer.id}
							title={getFullName(payer)}
							subtitle={describeGuardian(payer.id).summary}
							leading={<Avatar name={getFullName(payer)} id={payer.id} />}
						>
							{vippsNumber !== collection.vippsNumber && (
								<Tag
									tone="warning"
									label={t("collections.oldNumber", { number: formatPhoneNumber(vippsNumber) })}
								/>
							)}
						</ListItem>
					))}
				</ListCard>
			)}
		</>
	)
}
