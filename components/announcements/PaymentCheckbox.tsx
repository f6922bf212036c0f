import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PendingMark } from "@/components/sync/PendingMark"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { Notice } from "@/components/ui/Notice"
import { useSession } from "@/contexts/SessionContext"
import { describeNumberChange } from "@/helpers/collections"
import { getFirstName } from "@/helpers/names"
import { useEnqueuePostWrite } from "@/hooks/useEnqueuePostWrite"
import { usePendingWrites } from "@/hooks/usePendingWrites"
import type { AnnouncementEntity, CollectionDetails } from "@/types/api"

interface PaymentCheckboxProps {
	announcement: AnnouncementEntity
	collection: CollectionDetails
}

export function PaymentCheckbox({ announcement, collection }: PaymentCheckboxProps) {
	const { t } = useTranslation()
	const { userId } = useSession()
	const enqueue = useEnqueuePostWrite(announcement)
	const announcementId = announcement.id
	const write = usePendingWrites("payment").find((item) => item.announcementId === announcementId)
	const payment = write ?? collection.payments.find(({ payer }) => payer.id === userId)
	const paidNumber = payment?.vippsNumber ?? null
	const collectorName = getFirstName(announcement.author)
	const warning = describeNumberChange(collection, paidNumber, collectorName)

	function handleToggle() {
		const vippsNumber = paidNumber ? null : collection.vippsNumber
		void enqueue({ kind: "payment", announcementId, vippsNumber })
	}

	return (
		<>
			<ChoiceRow
				role="checkbox"
				title={t("collections.paid")}
				subtitle={t("collections.paidHint", { name: collectorName })}
				checked={!!paidNumber}
				disabled={!collection.vippsNumber}
				onPress={handleToggle}
			/>
			{(write || !!warning) && (
				<View className="gap-2 pb-3">
					{write && <PendingMark write={write} />}
					{!!warning && <Notice tone="warning" icon="alert-circle" message={warning} />}
				</View>
			)}
		</>
	)
}
