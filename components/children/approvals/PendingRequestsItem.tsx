import { useNavigation } from "@react-navigation/native"
import { uniq } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import { formatNames } from "@/helpers/names"
import type { PendingRequest } from "@/hooks/usePendingRequests"

interface PendingRequestsItemProps {
	requests: PendingRequest[]
}

/** Names no person, because the invite screen is shown to people outside the class. */
export function PendingRequestsItem({ requests }: PendingRequestsItemProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	// Twins have a request each.
	const familyCount = uniq(requests.map(({ request }) => request.requester.id)).length

	return (
		<ListItem
			title={t("classInvite.requests.count", { count: familyCount })}
			subtitle={formatNames(uniq(requests.map(({ schoolClass }) => schoolClass.label)))}
			leading={<IconTile icon="person-add" tone="warning" />}
			onPress={() => navigation.navigate("PlacementRequests")}
		/>
	)
}
