import { useNavigation } from "@react-navigation/native"
import { uniq } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import { formatNames } from "@/helpers/names"
import type { PendingRequest } from "@/hooks/usePendingRequests"
import { PlacementRequestItem } from "./PlacementRequestItem"

interface PendingRequestsItemProps {
	requests: PendingRequest[]
}

/** One row that opens the only request, or the list of several. */
export function PendingRequestsItem({ requests }: PendingRequestsItemProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const [firstRequest] = requests

	if (firstRequest && requests.length === 1) {
		return <PlacementRequestItem key={firstRequest.request.id} {...firstRequest} />
	}
	return (
		<ListItem
			title={t("classInvite.requests.count", { count: requests.length })}
			subtitle={formatNames(uniq(requests.map(({ schoolClass }) => schoolClass.label)))}
			leading={<IconTile icon="person-add" tone="warning" />}
			onPress={() => navigation.navigate("PlacementRequests")}
		/>
	)
}
